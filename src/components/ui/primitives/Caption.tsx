import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useColors } from '../../../theme';

interface CaptionProps extends TextProps<never> {
  isError?: boolean;
  /** Has screen readers announce it, as they do any error. */
  isNews?: boolean;
}

/** Supporting text. */
export function Caption({
  isError,
  isNews = isError,
  style,
  ...props
}: CaptionProps): ReactElement {
  const colors = useColors();
  const color = isError ? colors.error : colors.onSurfaceVariant;
  useAnnouncement(isNews ? String(props.children) : undefined);
  return (
    <Text
      variant="bodyMedium"
      accessibilityLiveRegion={isNews ? 'polite' : undefined}
      style={[{ color }, style]}
      {...props}
    />
  );
}
