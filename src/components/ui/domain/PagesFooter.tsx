import type { ReactElement } from 'react';
import type { MoviePages } from '../../../hooks/catalogue/useMoviePages';
import { Spinner } from '../primitives/Spinner';
import { FailureMessage } from './FailureMessage';

interface PagesFooterProps {
  pages: MoviePages;
  whenEmpty: ReactElement;
}

/** What follows a paged list: a spinner, a failure, or word that it is empty. */
export function PagesFooter({
  pages,
  whenEmpty,
}: PagesFooterProps): ReactElement | null {
  if (pages.isLoading) {
    return <Spinner />;
  }
  if (pages.error) {
    return <FailureMessage error={pages.error} onRetry={pages.retry} />;
  }
  return pages.movies.length === 0 ? whenEmpty : null;
}
