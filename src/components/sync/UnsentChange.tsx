import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { addressOf } from '../../../contract/library';
import { useMarkWatched } from '../../hooks/library/useMarkWatched';
import { useListName } from '../../hooks/lists/useListName';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotice } from '../../hooks/useNotice';
import { useRuntime } from '../../hooks/useRuntime';
import { hasFailed, type QueuedChange } from '../../modules/sync/queuedChange';
import { spacing } from '../../theme';
import { Button } from '../ui/primitives/Button';
import { Caption } from '../ui/primitives/Caption';
import { Panel } from '../ui/primitives/Panel';
import { SyncIcon } from './SyncBadge';

export function UnsentChange({
  queued,
}: {
  queued: QueuedChange;
}): ReactElement {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const describe = useFailureText();
  const markWatched = useMarkWatched();
  const showNotice = useNotice();
  const isOnline = useIsOnline();
  const { action, entry } = queued.change;
  const list = useListName(addressOf(entry).shelf);
  const score = entry.kind === 'rating' ? entry.score : undefined;
  const isFailed = hasFailed(queued);
  const needsPlay =
    queued.failure?.reason === 'notWatched' && entry.kind === 'rating';

  function retry(): void {
    if (needsPlay) {
      markWatched(entry.movie, 'unknown');
    }
    library.retry([queued]);
  }

  function discard(): void {
    const undo = library.discard(queued);
    showNotice({
      text: t('sync.discarded'),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.top}>
        <View style={styles.what}>
          <Text variant="titleMedium">
            {entry.kind === 'list' ? entry.name : entry.movie.title}
          </Text>
          <Text variant="bodyMedium">
            {t(`sync.changes.${entry.kind}.${action}`, { list, score })}
          </Text>
        </View>
        <SyncIcon state={isFailed ? 'failed' : 'pending'} size={24} />
      </View>
      <Caption isError={isFailed}>
        {queued.failure
          ? describe(queued.failure)
          : t(isOnline ? 'sync.sending' : 'sync.waiting')}
      </Caption>
      <View style={styles.buttons}>
        <Button onPress={discard}>{t('common.discard')}</Button>
        {isFailed && (
          <Button onPress={retry}>
            {t(needsPlay ? 'sync.watchAndRetry' : 'common.retry')}
          </Button>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, marginTop: spacing.sm, paddingBottom: spacing.xs },
  top: { flexDirection: 'row', gap: spacing.md },
  what: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
