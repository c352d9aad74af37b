import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useIsFirstSync, useUnsentChanges } from '../../hooks/sync/useSync';
import { useFailureText } from '../../hooks/useFailureText';
import { useRuntime } from '../../hooks/useRuntime';
import { hasFailed } from '../../modules/sync/queuedChange';
import { Banner } from '../ui/layout/Banner';
import { FailedChangesBanner } from './FailedChangesBanner';

/** The one thing about sync that the user most needs to know, if there is one. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stores, sync } = useRuntime();
  const { problem, progress } = useStore(stores.syncStatus);
  const describe = useFailureText();
  const isFirstSync = useIsFirstSync();
  const unsent = useUnsentChanges();

  const review = {
    label: t('sync.review'),
    onPress: () => navigation.navigate('UnsentChanges'),
  };
  const relink = {
    label: t('account.linkAgain'),
    onPress: () => navigation.navigate('LinkAccount'),
  };
  const retry = { label: t('common.retry'), onPress: sync.refresh };
  const needsNewLink =
    problem?.reason === 'linkUnconfirmed' ||
    problem?.reason === 'signInRequired';

  if (unsent.some(hasFailed) && !needsNewLink) {
    return <FailedChangesBanner />;
  }
  if (problem) {
    return (
      <Banner
        tone="error"
        icon="sync-alert"
        title={t('sync.stopped')}
        detail={describe(problem)}
        action={needsNewLink ? relink : retry}
      />
    );
  }
  if (isFirstSync) {
    return (
      <>
        <View>
          <ProgressBar
            aria-label={t('sync.first')}
            indeterminate={!progress}
            progress={progress ? progress.done / progress.total : 0}
          />
        </View>
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          title={t('sync.first')}
          detail={
            progress ? t('sync.progress', progress) : t('sync.firstDetail')
          }
        />
      </>
    );
  }
  if (unsent.length > 0) {
    const title = t('sync.pendingCount', { count: unsent.length });
    return (
      <Banner
        tone="neutral"
        icon="clock-outline"
        title={title}
        action={review}
      />
    );
  }
  return null;
}
