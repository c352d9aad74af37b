import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { type IconName, spacing, useColors } from '../../../theme';
import { Button } from '../primitives/Button';

interface BannerProps {
  tone: 'neutral' | 'accent' | 'error';
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; disabled?: boolean; onPress: () => void };
}

/** A strip under the top bar, for a state that lasts. */
export function Banner({
  tone,
  icon,
  title,
  detail,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const [backgroundColor, color] = {
    neutral: [colors.surfaceVariant, colors.onSurfaceVariant],
    accent: [colors.primaryContainer, colors.onPrimaryContainer],
    error: [colors.errorContainer, colors.onErrorContainer],
  }[tone];

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon source={icon} size={20} color={color} />
      <View style={styles.text}>
        <Text variant="labelLarge" style={{ color }}>
          {title}
        </Text>
        {detail && (
          <Text variant="bodySmall" style={{ color }}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Button
          compact
          textColor={color}
          disabled={action.disabled}
          onPress={() => action.onPress()}
        >
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
