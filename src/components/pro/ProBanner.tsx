import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdBannerProps } from '../../services/views';
import { Banner } from '../ui/layout/Banner';

/** The app takes no ad network, so a release's ad slot advertises Pro. */
export function ProBanner({ onUpgrade }: AdBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      icon="crown-outline"
      title={t('pro.name')}
      detail={t('pro.pitch')}
      action={{ label: t('pro.upgrade'), onPress: onUpgrade }}
    />
  );
}
