import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LeaveRow } from '../../components/account/LeaveRow';
import { ReminderSettings } from '../../components/reminders/ReminderSettings';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { Heading } from '../../components/ui/layout/Heading';
import { Screen } from '../../components/ui/layout/Screen';
import { Row } from '../../components/ui/primitives/Row';
import { useIsPro } from '../../hooks/pro/usePro';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();

  return (
    <Screen title={t('settings.title')}>
      <ScrollView>
        <Heading title={t('settings.account')} />
        <AccountSettings />
        <Row
          icon={isPro ? 'crown' : 'crown-outline'}
          title={t('pro.name')}
          detail={t(isPro ? 'pro.active' : 'pro.pitch')}
          onPress={() => navigation.navigate('Upgrade', {})}
        />

        <Heading title={t('settings.notifications')} />
        <ReminderSettings />

        <Heading title={t('settings.display')} />
        <DisplaySettings />
        <Row
          icon="playlist-edit"
          title={t('manageLists.title')}
          onPress={() => navigation.navigate('ManageLists')}
        />

        <Heading title={t('settings.privacy')} />
        <Row
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <LeaveRow how="deleteMyData" icon="trash-can-outline" />
      </ScrollView>
    </Screen>
  );
}
