import { useEffect } from 'react';
import { useStore } from 'zustand';
import { withSearch } from '../../modules/search/recentSearches';
import { type MoviePages, useMoviePages } from '../catalogue/useMoviePages';
import { useLocale } from '../settings/useLocale';
import { useRuntime } from '../useRuntime';

/** Searches, and remembers a query that found something. */
export function useSearch(query: string): MoviePages {
  const { searches } = useRuntime().stores;
  const { language } = useLocale();
  const results = useMoviePages('search', page => ({ query, page, language }));
  const hasResults = results.movies.length > 0;

  useEffect(() => {
    if (hasResults) {
      searches.setState(({ recent }) => ({
        recent: withSearch(recent, query),
      }));
    }
  }, [searches, query, hasResults]);

  return results;
}

export function useRecentSearches(): { recent: string[]; clear(): void } {
  const { searches } = useRuntime().stores;
  return {
    recent: useStore(searches, state => state.recent),
    clear: () => searches.setState({ recent: [] }),
  };
}
