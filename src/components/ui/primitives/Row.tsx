import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { type IconName, spacing, useColors } from '../../../theme';
import { Caption } from './Caption';

export interface RowLabel {
  icon?: IconName;
  title: string;
  detail?: string;
}

interface RowProps
  extends RowLabel, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  trailing?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A full-width line that can be tapped. Its text wraps and is never cut short. */
export function Row({
  icon,
  title,
  detail,
  trailing,
  ...props
}: RowProps): ReactElement {
  const colors = useColors();
  return (
    <TouchableRipple role="button" {...props}>
      <View style={styles.row}>
        {icon && (
          <Icon
            source={icon}
            size={24}
            color={
              props.disabled
                ? colors.onSurfaceDisabled
                : colors.onSurfaceVariant
            }
          />
        )}
        <View style={styles.text}>
          <Text
            variant="bodyLarge"
            style={props.disabled && { color: colors.onSurfaceDisabled }}
          >
            {title}
          </Text>
          {detail ? <Caption>{detail}</Caption> : null}
        </View>
        {trailing}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
