import { useMemo } from 'react';
import { useStore } from 'zustand';
import { type Outlook, outlookFor } from '../../modules/reminders/upcoming';
import { useShelf } from '../library/useShelf';
import { useLocale } from '../settings/useLocale';
import { useRuntime } from '../useRuntime';

export function useOutlook(): Outlook {
  const watchlist = useShelf('watchlist');
  const dates = useStore(useRuntime().stores.releaseDates);
  const { country } = useLocale();
  return useMemo(
    () =>
      outlookFor(
        watchlist.map(({ entry }) => entry.movie),
        dates,
        country,
      ),
    [watchlist, dates, country],
  );
}
