import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import {
  type Colors,
  type IconName,
  radius,
  spacing,
  useColors,
  useStyles,
} from '../../../theme';
import { Button } from './Button';
import { Caption } from './Caption';

interface MessageProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where content would be, and says what to do next. */
export function Message({
  icon,
  title,
  text,
  action,
}: MessageProps): ReactElement {
  const styles = useStyles(stylesFor);
  const colors = useColors();
  return (
    <View style={styles.message}>
      <View style={styles.badge}>
        <Icon source={icon} size={36} color={colors.primary} />
      </View>
      <Text variant="titleMedium" style={styles.centred}>
        {title}
      </Text>
      {text && <Caption style={styles.centred}>{text}</Caption>}
      {action && (
        <Button
          mode="contained-tonal"
          style={styles.action}
          onPress={() => action.onPress()}
        >
          {action.label}
        </Button>
      )}
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    message: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
    badge: {
      marginBottom: spacing.sm,
      padding: spacing.lg,
      borderRadius: radius.round,
      backgroundColor: colors.elevation.level3,
    },
    centred: { textAlign: 'center' },
    action: { marginTop: spacing.sm },
  });
