import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MovieEntry } from '../../../contract/library';
import { useRemoval } from '../../hooks/library/useRemoval';
import { useIsFirstSync, usePullToSync } from '../../hooks/sync/useSync';
import type { Shown } from '../../modules/library/overlay';
import { spacing } from '../../theme';
import { SyncBadge } from '../sync/SyncBadge';
import { SyncBanner } from '../sync/SyncBanner';
import { MovieRow } from '../ui/domain/MovieRow';
import { PlaysDialog } from './PlaysDialog';
import { SwipeToRemove } from './SwipeToRemove';

interface EntryListProps<T extends MovieEntry> {
  rows: Shown<T>[];
  header: ReactElement | null;
  whenEmpty: ReactElement;
  renderExtra: (entry: T) => ReactNode;
}

/** A shelf of the library, with sync states, swipe to remove and pull to sync. */
export function EntryList<T extends MovieEntry>({
  rows,
  header,
  whenEmpty,
  renderExtra,
}: EntryListProps<T>): ReactElement {
  const { t } = useTranslation();
  const { remove, question } = useRemoval();
  const isFirstSync = useIsFirstSync();

  function renderRow({ item: row }: { item: Shown<T> }): ReactElement {
    const { entry } = row;
    const plays = entry.kind === 'item' ? entry.plays : 0;
    return (
      <SwipeToRemove onRemove={() => remove(entry)}>
        <MovieRow
          movie={entry.movie}
          detail={plays > 1 ? t('lists.plays', { plays }) : undefined}
          accessibilityActions={[{ name: 'remove', label: t('common.remove') }]}
          onAccessibilityAction={() => remove(entry)}
        >
          {renderExtra(entry)}
          <SyncBadge shown={row} />
        </MovieRow>
      </SwipeToRemove>
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => row.entry.movie.id}
        renderItem={renderRow}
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
      {question && <PlaysDialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
