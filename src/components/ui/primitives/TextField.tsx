import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { spacing } from '../../../theme';
import { Caption } from './Caption';

interface TextFieldProps extends Omit<TextInputProps, 'error'> {
  label: string;
  value: string;
  error?: string;
  /** Shown as a counter. Longer text is kept, so that the user can shorten it. */
  limit?: number;
}

export function TextField({
  error,
  limit,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={props.label}
        error={Boolean(error)}
        contentStyle={props.multiline && styles.multiline}
        {...props}
      />
      <View style={styles.footer}>
        <View style={styles.error}>
          {error && (
            <Caption isError variant="bodySmall">
              {error}
            </Caption>
          )}
        </View>
        {limit !== undefined && (
          <Caption variant="bodySmall">{`${props.value.trim().length}/${limit}`}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96 },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  error: { flex: 1 },
});
