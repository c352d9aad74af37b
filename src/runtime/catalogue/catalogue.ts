import {
  hashKey,
  QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {
  CALLABLES,
  type ReplyOf,
  type RequestOf,
} from '../../../contract/callables';
import type { Call } from '../../api/client';
import type { Clock } from '../../services/clock';
import type { CatalogueCache, SavedReply } from '../../store/catalogueCache';

export type CatalogueCall =
  'getSection' | 'search' | 'getMovie' | 'trailers' | 'reviews';

/** Facts about films: from the server, or from the phone when that fails. */
export interface Catalogue {
  findSaved<Name extends CatalogueCall>(
    name: Name,
    request: RequestOf<Name>,
  ): SavedReply<ReplyOf<Name>> | undefined;
  fetch<Name extends CatalogueCall>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ReplyOf<Name>>;
}

export function createCatalogue(
  call: Call,
  cache: CatalogueCache,
  clock: Clock,
): Catalogue {
  const findSaved: Catalogue['findSaved'] = (name, request) =>
    cache.find(hashKey([name, request]), CALLABLES[name].reply);

  return {
    findSaved,
    async fetch(name, request) {
      try {
        const reply = await call(name, request);
        cache.save(hashKey([name, request]), { reply, savedAt: clock.now() });
        return reply;
      } catch (error) {
        const saved = findSaved(name, request);
        if (!saved) {
          throw error;
        }
        return { ...saved.reply, stale: true, freshForMs: 0 };
      }
    },
  };
}

/** Starts from the saved copy, and asks the server only once that is stale. */
export function catalogueQuery<Name extends CatalogueCall>(
  catalogue: Catalogue,
  name: Name,
  request: RequestOf<Name>,
): UseQueryOptions<ReplyOf<Name>> {
  return {
    queryKey: [name, request],
    queryFn: () => catalogue.fetch(name, request),
    initialData: () => catalogue.findSaved(name, request)?.reply,
    initialDataUpdatedAt: () => catalogue.findSaved(name, request)?.savedAt,
    staleTime: ({ state }) => state.data?.freshForMs ?? 0,
  };
}

export function createQueryClient(): QueryClient {
  // Our own client knows when the phone is offline, and says so at once.
  const shared = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: shared, mutations: shared },
  });
}
