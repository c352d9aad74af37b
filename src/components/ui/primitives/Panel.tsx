import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Colors, radius, spacing, useStyles } from '../../../theme';

/** A tinted box that sits within the page's margins. */
export function Panel({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles(stylesFor);
  return <View style={[styles.panel, style]} {...props} />;
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    panel: {
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      padding: spacing.lg,
      borderRadius: radius.lg,
      backgroundColor: colors.elevation.level2,
    },
  });
