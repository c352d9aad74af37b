import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { spacing } from '../../../theme';

export interface Choice<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A row of chips of which one is chosen. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: Choice<Value> & { label: string }): ReactElement {
  return (
    <View role="toolbar" aria-label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={option}
            mode={option === value ? 'flat' : 'outlined'}
            selected={option === value}
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() => onChange(option)}
          >
            {labelOf(option)}
          </Chip>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
