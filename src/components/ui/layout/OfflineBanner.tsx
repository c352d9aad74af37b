import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Banner } from './Banner';

export function OfflineBanner({
  isStale,
}: {
  isStale: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline() && !isStale) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title={t('common.offline')}
      detail={t('common.offlineDetail')}
    />
  );
}
