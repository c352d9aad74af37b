import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MovieSummary } from '../../../contract/movie';
import { EmptyShelf } from '../../components/lists/EmptyShelf';
import { EntryList } from '../../components/lists/EntryList';
import { SortChips } from '../../components/lists/SortChips';
import { RatingSheet } from '../../components/ratings/RatingSheet';
import { RatingsSummary } from '../../components/ratings/RatingsSummary';
import { Screen } from '../../components/ui/layout/Screen';
import { Message } from '../../components/ui/primitives/Message';
import { SearchBox } from '../../components/ui/primitives/SearchBox';
import { useAccount } from '../../hooks/account/useAccount';
import { useRatingsView } from '../../hooks/ratings/useRatingsView';

export function RatingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const view = useRatingsView();
  // The movie outlasts `isOpen`, so the sheet has something to show as it closes.
  const [sheet, setSheet] = useState<{
    movie: MovieSummary;
    isOpen: boolean;
  }>();
  const openSheet = useCallback(
    (movie: MovieSummary) => setSheet({ movie, isOpen: true }),
    [],
  );
  const hasRatings = view.stats.count > 0;

  const header = (
    <>
      <RatingsSummary
        stats={view.stats}
        filter={view.score}
        onFilter={view.setScore}
      />
      <SearchBox
        label={t('ratings.filter')}
        value={view.title}
        onChangeText={view.setTitle}
      />
      <SortChips value={view.sort} onChange={view.setSort} />
    </>
  );
  const noMatch = (
    <Message
      icon="filter-remove-outline"
      title={t('ratings.noMatch')}
      action={{ label: t('ratings.clearFilters'), onPress: view.clearFilters }}
    />
  );

  return (
    <Screen title={t('shelves.ratings')}>
      <EntryList
        rows={view.rows}
        header={hasRatings ? header : null}
        whenEmpty={hasRatings ? noMatch : <EmptyShelf shelf="ratings" />}
        onRate={openSheet}
      />
      {sheet && account && (
        <RatingSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Screen>
  );
}
