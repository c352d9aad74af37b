import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentChanges } from '../../hooks/sync/useSync';
import { hasFailed } from '../../modules/sync/queuedChange';
import { Banner } from '../ui/layout/Banner';

export function FailedChangesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnsentChanges().filter(hasFailed).length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="sync-alert"
      title={t('sync.failedCount', { count })}
      action={{
        label: t('sync.review'),
        onPress: () => navigation.navigate('UnsentChanges'),
      }}
    />
  );
}
