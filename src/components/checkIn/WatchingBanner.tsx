import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useActiveCheckIn,
  useCancelCheckIn,
} from '../../hooks/checkIn/useCheckIn';
import { useFormats } from '../../hooks/settings/useLocale';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/layout/Banner';

export function WatchingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOnline = useIsOnline();
  const checkIn = useActiveCheckIn();
  const cancel = useCancelCheckIn();

  if (!checkIn) {
    return null;
  }
  const until = t('checkIn.until', {
    title: checkIn.movie.title,
    time: formats.localTime(checkIn.expiresAt),
  });
  return (
    <Banner
      tone="accent"
      icon="popcorn"
      title={t('checkIn.watchingNow')}
      detail={
        isOnline ? until : `${until}\n${t('checkIn.cancelNeedsConnection')}`
      }
      action={{
        label: t('common.cancel'),
        disabled: !isOnline || cancel.isPending,
        onPress: cancel.mutate,
      }}
    />
  );
}
