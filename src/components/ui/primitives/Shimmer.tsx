import type { ComponentClass, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { radius, useColors } from '../../../theme';

/** Stands in for the library's gradient peer, which needs the old architecture. */
function Sweep({
  colors,
  style,
}: ViewProps & { colors: string[] }): ReactElement {
  const gradient = `linear-gradient(to right, ${colors.join(', ')})`;
  return <View style={[style, { experimental_backgroundImage: gradient }]} />;
}

// The library's typings ask for a class, though any component works.
const ShimmerPlaceholder = createShimmerPlaceholder(
  Sweep as unknown as ComponentClass,
);

/** Holds the place of something that is loading. */
export function Shimmer(size: { width: number; height: number }): ReactElement {
  const { level2, level5 } = useColors().elevation;
  return (
    <ShimmerPlaceholder
      {...size}
      shimmerColors={[level2, level5, level2]}
      isInteraction={false}
      style={styles.shimmer}
    />
  );
}

const styles = StyleSheet.create({ shimmer: { borderRadius: radius.md } });
