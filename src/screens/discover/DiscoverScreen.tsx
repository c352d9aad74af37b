import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { displayName } from '../../../app.json';
import { WatchingBanner } from '../../components/checkIn/WatchingBanner';
import { SectionRow } from '../../components/discover/SectionRow';
import { AdSlot } from '../../components/pro/AdSlot';
import { Screen } from '../../components/ui/layout/Screen';
import { useSections } from '../../hooks/catalogue/useSections';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';

export function DiscoverScreen(): ReactElement {
  const sections = useSections();
  const refreshControl = usePullToRefresh(() =>
    Promise.all(sections.map(({ query }) => query.refetch())),
  );

  return (
    <Screen
      title={displayName}
      isStale={sections.some(({ query }) => query.data?.stale)}
    >
      <WatchingBanner />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {sections.map(result => (
          <SectionRow key={result.section} {...result} />
        ))}
      </ScrollView>
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
