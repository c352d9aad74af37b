import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { useColors } from '../../../theme';

interface CaptionProps extends TextProps<never> {
  /** Colours it as an error, and has screen readers announce it. */
  isError?: boolean;
}

/** Supporting text. */
export function Caption({
  isError,
  style,
  ...props
}: CaptionProps): ReactElement {
  const colors = useColors();
  const color = isError ? colors.error : colors.onSurfaceVariant;
  return (
    <Text
      variant="bodyMedium"
      role={isError ? 'alert' : undefined}
      accessibilityLiveRegion={isError ? 'polite' : undefined}
      style={[{ color }, style]}
      {...props}
    />
  );
}
