import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { type IconName, radius, useColors } from '../../../theme';

interface TabIconProps {
  icon: IconName;
  isActive: boolean;
}

export function TabIcon({ icon, isActive }: TabIconProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.pill,
        isActive && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon
        source={icon}
        size={24}
        color={isActive ? colors.onPrimaryContainer : colors.onSurfaceVariant}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 32,
    borderRadius: radius.lg,
  },
});
