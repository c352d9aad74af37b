import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { displayName } from '../../../app.json';
import icon from '../../assets/icon.png';
import { Heading } from '../../components/ui/layout/Heading';
import { Screen } from '../../components/ui/layout/Screen';
import { Caption } from '../../components/ui/primitives/Caption';
import { Panel } from '../../components/ui/primitives/Panel';
import { useRuntime } from '../../hooks/useRuntime';
import { radius, spacing } from '../../theme';

/** Trakt and TMDB require these exact words, so they are not translated. */
const REQUIRED_NOTICES = [
  'Reeltally uses Trakt but is not endorsed or certified by Trakt',
  'This application uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services.device;

  return (
    <Screen title={t('about.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image source={icon} style={styles.icon} />
          <Text variant="headlineSmall">{displayName}</Text>
          <Caption>{t('about.version', { version: appVersion })}</Caption>
        </View>

        <Heading title={t('about.stored')} />
        <Panel>
          <Text variant="bodyMedium">{t('about.onPhone')}</Text>
          <Text variant="bodyMedium">{t('about.onServer')}</Text>
          <Text variant="bodyMedium">{t('about.location')}</Text>
        </Panel>

        <Heading title={t('about.sources')} />
        <Panel>
          {REQUIRED_NOTICES.map(notice => (
            <Text key={notice} variant="bodyMedium">
              {notice}
            </Text>
          ))}
        </Panel>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  brand: { alignItems: 'center' },
  icon: {
    width: 72,
    height: 72,
    marginBottom: spacing.md,
    borderRadius: radius.lg,
  },
});
