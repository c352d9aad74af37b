import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Switch } from 'react-native-paper';
import { useColors } from '../../../theme';
import { Row, type RowLabel } from './Row';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

interface ToggleRowProps extends RowLabel {
  role: 'switch' | 'checkbox' | 'radio';
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch or mark only shows its state. */
export function ToggleRow({
  role,
  isOn,
  onChange,
  ...label
}: ToggleRowProps): ReactElement {
  const colors = useColors();
  const mark =
    role === 'switch' ? (
      <Switch value={isOn} />
    ) : (
      <Icon
        source={MARKS[role][isOn ? 'on' : 'off']}
        size={24}
        color={isOn ? colors.primary : colors.onSurfaceVariant}
      />
    );

  return (
    <Row
      {...label}
      role={role}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.mark}>
          {mark}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ mark: { pointerEvents: 'none' } });
