import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { failureOf } from '../../../contract/failure';
import type { SectionResult } from '../../hooks/catalogue/useSections';
import { useFailureText } from '../../hooks/useFailureText';
import { spacing } from '../../theme';
import { MovieCard } from '../ui/domain/MovieCard';
import { Heading } from '../ui/layout/Heading';
import { Button } from '../ui/primitives/Button';
import { Caption } from '../ui/primitives/Caption';
import { Panel } from '../ui/primitives/Panel';
import { Shimmer } from '../ui/primitives/Shimmer';

/** Leaves part of a card in view on any phone, to show that the row scrolls. */
const CARD_WIDTH = 138;
const CARDS_IN_VIEW = 4;

function SectionMovies({ query }: Pick<SectionResult, 'query'>): ReactElement {
  const { t } = useTranslation();
  const describe = useFailureText();

  if (query.isPending) {
    return (
      <View
        accessible
        aria-label={t('common.loading')}
        style={[styles.cards, styles.loading]}
      >
        {Array.from({ length: CARDS_IN_VIEW }, (_, index) => (
          <Shimmer key={index} width={CARD_WIDTH} height={CARD_WIDTH * 1.5} />
        ))}
      </View>
    );
  }
  if (query.error) {
    return (
      <Panel style={styles.failure}>
        <Caption style={styles.reason}>
          {describe(failureOf(query.error))}
        </Caption>
        <Button compact onPress={() => query.refetch()}>
          {t('common.retry')}
        </Button>
      </Panel>
    );
  }
  const { movies } = query.data.data;
  if (movies.length === 0) {
    return (
      <Panel>
        <Caption>{t('discover.empty')}</Caption>
      </Panel>
    );
  }
  return (
    <FlatList
      horizontal
      data={movies}
      renderItem={({ item }) => <MovieCard movie={item} style={styles.card} />}
      initialNumToRender={CARDS_IN_VIEW}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
    />
  );
}

export function SectionRow({ section, query }: SectionResult): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Heading
        title={t(`discover.sections.${section}`)}
        action={{
          label: t('discover.seeAll'),
          onPress: () => navigation.navigate('Section', { section }),
        }}
      />
      <SectionMovies query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { width: CARD_WIDTH },
  loading: {
    flexDirection: 'row',
    overflow: 'hidden',
    paddingBottom: spacing.xxl,
  },
  failure: { flexDirection: 'row', alignItems: 'center' },
  reason: { flex: 1 },
});
