import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { entryKey } from '../../../contract/library';
import { UnsentChange } from '../../components/sync/UnsentChange';
import { Screen } from '../../components/ui/layout/Screen';
import { Button } from '../../components/ui/primitives/Button';
import { Message } from '../../components/ui/primitives/Message';
import { usePullToSync, useUnsentChanges } from '../../hooks/sync/useSync';
import { useRuntime } from '../../hooks/useRuntime';
import { hasFailed } from '../../modules/sync/queuedChange';
import { spacing } from '../../theme';

export function UnsentChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const unsent = useUnsentChanges();
  const failed = unsent.filter(hasFailed);
  const pending = unsent.filter(queued => !hasFailed(queued));

  return (
    <Screen title={t('sync.title')}>
      <FlashList
        data={[...failed, ...pending]}
        keyExtractor={({ change }) => entryKey(change.entry)}
        renderItem={({ item }) => <UnsentChange queued={item} />}
        refreshControl={usePullToSync()}
        ListEmptyComponent={
          <Message
            icon="cloud-check-outline"
            title={t('sync.allSent')}
            text={t('sync.allSentText')}
          />
        }
        contentContainerStyle={styles.content}
      />
      {failed.length > 0 && (
        <Button
          mode="contained"
          icon="refresh"
          style={styles.retry}
          onPress={() => library.retry(failed)}
        >
          {t('sync.retryAll')}
        </Button>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  retry: { margin: spacing.lg },
});
