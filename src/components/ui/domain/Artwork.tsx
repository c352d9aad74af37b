import type { PropsWithChildren, ReactElement } from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Icon } from 'react-native-paper';
import { type Colors, radius, useColors, useStyles } from '../../../theme';

interface ArtworkProps extends PropsWithChildren {
  shape: 'poster' | 'backdrop';
  url: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A film's picture, over a plain tile that shows until it loads or if it never does. */
export function Artwork({
  shape,
  url,
  style,
  children,
}: ArtworkProps): ReactElement {
  const styles = useStyles(stylesFor);
  const colors = useColors();
  return (
    <View style={[styles.tile, styles[shape], style]}>
      {shape === 'poster' && (
        <Icon source="movie-outline" size={24} color={colors.outline} />
      )}
      {url && (
        <Image
          // Lists recycle their rows, which would show the last film's picture.
          key={url}
          source={{ uri: url, cache: 'force-cache' }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.md,
      backgroundColor: colors.elevation.level3,
    },
    poster: { aspectRatio: 2 / 3 },
    backdrop: { aspectRatio: 16 / 9 },
  });
