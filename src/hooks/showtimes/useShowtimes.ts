import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RequestOf } from '../../../contract/callables';
import { hasReason } from '../../../contract/failure';
import type { Cinema } from '../../../contract/showtimes';
import { MINUTE } from '../../../contract/time';
import { useLocale } from '../settings/useLocale';
import { useRuntime } from '../useRuntime';

export type ShowtimesSearch = Omit<RequestOf<'showtimes'>, 'language'>;

export function useShowtimes(
  search: ShowtimesSearch,
): UseQueryResult<Cinema[]> {
  const { api, pro } = useRuntime();
  const request = { ...search, language: useLocale().language };

  return useQuery({
    queryKey: ['showtimes', request],
    staleTime: 10 * MINUTE,
    async queryFn() {
      try {
        return await api.call('showtimes', request);
      } catch (error) {
        if (!hasReason(error, 'proRequired')) {
          throw error;
        }
        // Linking or unlinking gave us a uid that has not shown its receipt yet.
        await pro.verify();
        return api.call('showtimes', request);
      }
    },
  });
}
