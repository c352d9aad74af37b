import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MovieEntry } from '../../../contract/library';
import type { MovieSummary } from '../../../contract/movie';
import { useRemoval } from '../../hooks/library/useRemoval';
import type { Shown } from '../../modules/library/overlay';
import { OwnScore } from '../ratings/OwnScore';
import { ScoreButton } from '../ratings/ScoreButton';
import { SyncBadge } from '../sync/SyncBadge';
import { MovieRow } from '../ui/domain/MovieRow';
import { PlaysDialog } from './PlaysDialog';
import { SwipeToRemove } from './SwipeToRemove';

export interface EntryRowProps extends Shown<MovieEntry> {
  /** Called when the score of a rating's row is tapped. */
  onRate?: (movie: MovieSummary) => void;
}

/** Memoised, so that a change to one entry draws one row again. */
export const EntryRow = memo(
  ({ entry, syncState, onRate }: EntryRowProps): ReactElement => {
    const { t } = useTranslation();
    const { remove, question } = useRemoval();
    const plays = entry.kind === 'item' ? entry.plays : 0;

    return (
      <SwipeToRemove onRemove={() => remove(entry)}>
        <MovieRow
          movie={entry.movie}
          detail={plays > 1 ? t('lists.plays', { plays }) : undefined}
          accessibilityActions={[{ name: 'remove', label: t('common.remove') }]}
          onAccessibilityAction={() => remove(entry)}
        >
          {entry.kind === 'rating' ? (
            <ScoreButton rating={entry} onPress={() => onRate?.(entry.movie)} />
          ) : (
            <OwnScore movieId={entry.movie.id} />
          )}
          <SyncBadge shown={{ entry, syncState }} />
        </MovieRow>
        {question && <PlaysDialog {...question} />}
      </SwipeToRemove>
    );
  },
);
