import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ButtonProps, Button as PaperButton } from 'react-native-paper';
import { TOUCH_TARGET } from '../../../theme';

/** Paper's button, grown to a full touch target. */
export function Button({ style, ...props }: ButtonProps): ReactElement {
  return (
    <PaperButton
      contentStyle={styles.content}
      style={[styles.button, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET / 2 },
  content: { minHeight: TOUCH_TARGET },
});
