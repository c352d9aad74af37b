import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import type { SyncState } from '../../modules/library/overlay';
import {
  type Colors,
  type IconName,
  radius,
  spacing,
  useColors,
  useStyles,
} from '../../theme';
import { SyncIcon } from '../sync/SyncBadge';

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Makes the tile a toggle. */
  isOn?: boolean;
  syncState?: SyncState;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  isOn,
  syncState,
  onPress,
}: ActionTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const colors = useColors();
  const color = isOn ? colors.onPrimaryContainer : colors.onSurface;

  return (
    <TouchableRipple
      borderless
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={label}
      aria-valuetext={syncState && t(`sync.states.${syncState}`)}
      onPress={onPress}
      style={[styles.tile, isOn && styles.on]}
    >
      <>
        <Icon source={icon} size={22} color={color} />
        <Text variant="labelMedium" style={[styles.label, { color }]}>
          {label}
        </Text>
        {syncState && (
          <View style={styles.corner}>
            <SyncIcon state={syncState} size={16} />
          </View>
        )}
      </>
    </TouchableRipple>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: 60,
      padding: spacing.xs,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: radius.md,
    },
    on: {
      borderColor: colors.primaryContainer,
      backgroundColor: colors.primaryContainer,
    },
    label: { textAlign: 'center' },
    corner: { position: 'absolute', top: spacing.xs, right: spacing.sm },
  });
