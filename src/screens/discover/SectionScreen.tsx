import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MovieCard } from '../../components/ui/domain/MovieCard';
import { PagesFooter } from '../../components/ui/domain/PagesFooter';
import { Screen } from '../../components/ui/layout/Screen';
import { Message } from '../../components/ui/primitives/Message';
import { useMoviePages } from '../../hooks/catalogue/useMoviePages';
import { useLocale } from '../../hooks/settings/useLocale';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const HALF_GAP = spacing.md / 2;

export function SectionScreen({ route }: ScreenProps<'Section'>): ReactElement {
  const { t } = useTranslation();
  const { section } = route.params;
  const { country, language } = useLocale();
  const pages = useMoviePages('getSection', page => ({
    section,
    page,
    country,
    language,
  }));
  const whenEmpty = (
    <Message icon="movie-open-outline" title={t('discover.empty')} />
  );

  return (
    <Screen title={t(`discover.sections.${section}`)} isStale={pages.isStale}>
      <FlashList
        data={pages.movies}
        numColumns={3}
        keyExtractor={movie => movie.id}
        renderItem={({ item }) => (
          <MovieCard movie={item} style={styles.card} />
        )}
        onEndReached={pages.loadMore}
        refreshControl={usePullToRefresh(pages.refresh)}
        ListFooterComponent={
          <PagesFooter pages={pages} whenEmpty={whenEmpty} />
        }
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - HALF_GAP },
  card: { paddingVertical: spacing.sm, paddingHorizontal: HALF_GAP },
});
