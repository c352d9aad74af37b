import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Benefit } from '../../components/pro/Benefit';
import { PurchaseButtons } from '../../components/pro/PurchaseButtons';
import { Screen } from '../../components/ui/layout/Screen';
import { Message } from '../../components/ui/primitives/Message';
import { useIsPro } from '../../hooks/pro/usePro';
import type { ScreenProps } from '../../navigation/routes';

export function UpgradeScreen({
  route,
  navigation,
}: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const { movie } = route.params;
  const isPro = useIsPro();

  useEffect(() => {
    if (isPro && movie) {
      navigation.replace('Showtimes', { movie });
    }
  }, [isPro, movie, navigation]);

  return (
    <Screen title={t('pro.upgrade')}>
      <ScrollView>
        <Message
          icon="crown"
          title={t('pro.name')}
          text={t(isPro ? 'pro.outcomes.granted' : 'pro.terms')}
        />
        <Benefit
          icon="ticket-outline"
          title={t('pro.showtimes')}
          text={t('pro.showtimesText')}
        />
        <Benefit
          icon="advertisements-off"
          title={t('pro.noAds')}
          text={t('pro.noAdsText')}
        />
      </ScrollView>
      {!isPro && <PurchaseButtons />}
    </Screen>
  );
}
