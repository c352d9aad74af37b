import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { RequestOf } from '../../../contract/callables';
import type { Cached, MoviePage } from '../../../contract/catalogue';
import { uniqueBy } from '../../../contract/collections';
import type { MovieSummary } from '../../../contract/movie';
import { useRuntime } from '../useRuntime';

export interface MoviePages {
  movies: MovieSummary[];
  /** The first page or the next one is on its way. */
  isLoading: boolean;
  isStale: boolean;
  error: Error | null;
  loadMore(): void;
  retry(): void;
  refresh(): Promise<unknown>;
}

/** Each request is a query of its own, so a slow old reply cannot replace a newer one. */
export function useMoviePages<Name extends 'getSection' | 'search'>(
  name: Name,
  requestFor: (page: number) => RequestOf<Name>,
): MoviePages {
  const { catalogue } = useRuntime();
  const query = useInfiniteQuery({
    queryKey: ['pages', name, requestFor(1)],
    queryFn: ({ pageParam }): Promise<Cached<MoviePage>> =>
      catalogue.fetch(name, requestFor(pageParam)),
    initialPageParam: 1,
    getNextPageParam: (last, pages) =>
      last.data.hasMore ? pages.length + 1 : null,
    initialData: () => {
      const saved = catalogue.findSaved(name, requestFor(1));
      return saved && { pages: [saved.reply], pageParams: [1] };
    },
    initialDataUpdatedAt: () =>
      catalogue.findSaved(name, requestFor(1))?.savedAt,
    staleTime: ({ state }) =>
      Math.min(...(state.data?.pages.map(page => page.freshForMs) ?? [0])),
  });

  const pages = query.data?.pages;
  // Charts move between requests, so a movie can turn up on two pages.
  const movies = useMemo(
    () =>
      uniqueBy(
        pages?.flatMap(page => page.data.movies) ?? [],
        movie => movie.id,
      ),
    [pages],
  );

  return {
    movies,
    isLoading: query.isLoading || query.isFetchingNextPage,
    isStale: pages?.some(page => page.stale) ?? false,
    error: query.error,
    loadMore() {
      if (query.hasNextPage && !query.isFetching && !query.error) {
        query.fetchNextPage();
      }
    },
    retry: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
    refresh: query.refetch,
  };
}
