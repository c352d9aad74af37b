import { useTranslation } from 'react-i18next';
import type { MovieSummary } from '../../../contract/movie';
import type { WatchDate } from '../../runtime/library/libraryActions';
import { useNotice } from '../useNotice';
import { useRuntime } from '../useRuntime';

/** Marks a film watched, and offers to take it off the watchlist. */
export function useMarkWatched(): (
  movie: MovieSummary,
  date: WatchDate,
) => void {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const showNotice = useNotice();

  return (movie, date) => {
    library.markWatched(movie, date);
    const listed = library.find({ shelf: 'watchlist', id: movie.id });
    if (listed) {
      showNotice({
        text: t('lists.offerToUnlist'),
        action: {
          label: t('common.remove'),
          onPress: () => library.remove(listed.entry),
        },
      });
    }
  };
}
