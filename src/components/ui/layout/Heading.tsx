import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { Button } from '../primitives/Button';

interface HeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

/** Opens a part of a screen. */
export function Heading({ title, action }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="titleMedium" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Button
          compact
          accessibilityLabel={`${action.label}: ${title}`}
          onPress={action.onPress}
        >
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, fontSize: 18, fontWeight: '700' },
});
