import { useMemo } from 'react';
import { useStore } from 'zustand';
import { type Outlook, outlookFor } from '../../modules/reminders/upcoming';
import { useShelf } from '../library/useShelf';
import { useLocale, useToday } from '../settings/useLocale';
import { useRuntime } from '../useRuntime';

export function useOutlook(): Outlook {
  const watchlist = useShelf('watchlist');
  const dates = useStore(useRuntime().stores.releaseDates);
  const { country } = useLocale();
  const today = useToday();
  return useMemo(
    () =>
      outlookFor(
        watchlist.map(({ entry }) => entry.movie),
        dates,
        country,
        today,
      ),
    [watchlist, dates, country, today],
  );
}
