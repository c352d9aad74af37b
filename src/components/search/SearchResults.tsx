import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearch } from '../../hooks/search/useSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { MovieRow } from '../ui/domain/MovieRow';
import { PagesFooter } from '../ui/domain/PagesFooter';
import { OfflineBanner } from '../ui/layout/OfflineBanner';
import { Message } from '../ui/primitives/Message';
import { RecentSearches } from './RecentSearches';

interface SearchResultsProps {
  query: string;
  onChooseRecent: (query: string) => void;
}

export function SearchResults({
  query,
  onChooseRecent,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const results = useSearch(query);
  const isOnline = useIsOnline();

  if (!isOnline && results.movies.length === 0) {
    return <RecentSearches onChoose={onChooseRecent} />;
  }
  const nothingFound = (
    <Message
      icon="movie-search-outline"
      title={t('search.none')}
      text={t('search.noneText')}
    />
  );
  return (
    <View style={styles.results}>
      {isOnline && <OfflineBanner isStale={results.isStale} />}
      <FlashList
        data={results.movies}
        keyExtractor={movie => movie.id}
        renderItem={({ item }) => <MovieRow movie={item} />}
        onEndReached={results.loadMore}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          <PagesFooter pages={results} whenEmpty={nothingFound} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1, paddingTop: spacing.sm },
});
