import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../theme';
import { Panel } from '../ui/primitives/Panel';
import { LinkOffer } from './LinkPrompt';

export function LinkPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel style={styles.panel}>
      <Text variant="titleLarge" role="heading">
        {t('account.prompt')}
      </Text>
      <LinkOffer onLink={() => navigation.navigate('LinkAccount')} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, marginTop: spacing.lg },
});
