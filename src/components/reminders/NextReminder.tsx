import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useNextReminder } from '../../hooks/reminders/useNextReminder';
import { spacing } from '../../theme';
import { Caption } from '../ui/primitives/Caption';
import { Panel } from '../ui/primitives/Panel';
import { DatesCountry } from './DatesCountry';

export function NextReminder(): ReactElement {
  const { t } = useTranslation();
  const next = useNextReminder();
  return (
    <Panel style={styles.panel}>
      {next && <Caption variant="labelLarge">{next.when}</Caption>}
      <Text variant="bodyMedium">{next?.body ?? t('reminder.noneYet')}</Text>
      <DatesCountry />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { marginTop: spacing.sm } });
