import { useMemo } from 'react';
import type { CustomList } from '../../../contract/library';
import { listOrder } from '../../modules/library/arrange';
import type { Shown } from '../../modules/library/overlay';
import { useShelf } from '../library/useShelf';
import { useFormats } from '../settings/useLocale';
import { useSetting } from '../settings/useSetting';

interface CustomLists {
  all: Shown<CustomList>[];
  visible: Shown<CustomList>[];
  isHidden(list: CustomList): boolean;
  setHidden(list: CustomList, hidden: boolean): void;
}

/** The user's lists, in the order that they chose. */
export function useCustomLists(): CustomLists {
  const lists = useShelf('lists');
  const { compareTitles } = useFormats();
  const [sort] = useSetting('customListSort');
  const [hiddenIds, setHiddenIds] = useSetting('hiddenListIds');

  const all = useMemo(() => {
    const order = listOrder(sort, compareTitles);
    return [...lists].sort((a, b) => order(a.entry, b.entry));
  }, [lists, sort, compareTitles]);
  const isHidden = (list: CustomList): boolean => hiddenIds.includes(list.id);

  return {
    all,
    visible: all.filter(({ entry }) => !isHidden(entry)),
    isHidden,
    setHidden(list, hidden) {
      const others = hiddenIds.filter(id => id !== list.id);
      setHiddenIds(hidden ? [...others, list.id] : others);
    },
  };
}
