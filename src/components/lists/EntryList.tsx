import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MovieEntry } from '../../../contract/library';
import { useIsFirstSync, usePullToSync } from '../../hooks/sync/useSync';
import type { Shown } from '../../modules/library/overlay';
import { spacing } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import { EntryRow, type EntryRowProps } from './EntryRow';

interface EntryListProps extends Pick<EntryRowProps, 'onRate'> {
  rows: Shown<MovieEntry>[];
  header: ReactElement | null;
  whenEmpty: ReactElement;
}

/** A shelf of the library, with sync states, swipe to remove and pull to sync. */
export function EntryList({
  rows,
  header,
  whenEmpty,
  onRate,
}: EntryListProps): ReactElement {
  const isFirstSync = useIsFirstSync();
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => row.entry.movie.id}
        renderItem={({ item }) => <EntryRow {...item} onRate={onRate} />}
        ListHeaderComponent={header}
        ListEmptyComponent={isFirstSync ? null : whenEmpty}
        refreshControl={usePullToSync()}
        // A new sort or filter should show its top, not follow a row down the list.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <SyncBanner />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
