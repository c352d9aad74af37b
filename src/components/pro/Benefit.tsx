import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { type IconName, spacing, useColors } from '../../theme';
import { Caption } from '../ui/primitives/Caption';
import { Panel } from '../ui/primitives/Panel';

interface BenefitProps {
  icon: IconName;
  title: string;
  text: string;
}

export function Benefit({ icon, title, text }: BenefitProps): ReactElement {
  const colors = useColors();
  return (
    <Panel style={styles.benefit}>
      <Icon source={icon} size={28} color={colors.primary} />
      <View style={styles.text}>
        <Text variant="titleMedium">{title}</Text>
        <Caption>{text}</Caption>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  text: { flex: 1 },
});
