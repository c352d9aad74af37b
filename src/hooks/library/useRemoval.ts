import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListItem, MovieEntry } from '../../../contract/library';
import { useNotice } from '../useNotice';
import { useRuntime } from '../useRuntime';

/** Returns a function that removes an entry and offers to undo that. */
export function useUndoableRemoval(): (entry: MovieEntry) => void {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const showNotice = useNotice();

  return entry => {
    library.remove(entry);
    showNotice({
      text: t(entry.kind === 'rating' ? 'rating.removed' : 'lists.removed', {
        title: entry.movie.title,
      }),
      action: {
        label: t('common.undo'),
        onPress: () => library.restore(entry),
      },
    });
  };
}

export interface PlaysQuestion {
  item: ListItem;
  onConfirm(): void;
  onCancel(): void;
}

interface Removal {
  remove(entry: MovieEntry): void;
  question: PlaysQuestion | null;
}

/** Asks first about a film with several plays, which Undo could not bring back. */
export function useRemoval(): Removal {
  const { library } = useRuntime();
  const removeWithUndo = useUndoableRemoval();
  const [item, setItem] = useState<ListItem | null>(null);

  return {
    remove: entry =>
      entry.kind === 'item' && entry.plays > 1
        ? setItem(entry)
        : removeWithUndo(entry),
    question: item && {
      item,
      onConfirm() {
        library.remove(item);
        setItem(null);
      },
      onCancel: () => setItem(null),
    },
  };
}
