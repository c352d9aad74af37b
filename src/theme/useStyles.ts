import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import type { Colors } from './colors';

export function useColors(): Colors {
  return useTheme().colors;
}

export function useStyles<Styles>(
  stylesFor: (colors: Colors) => Styles,
): Styles {
  const colors = useColors();
  return useMemo(() => stylesFor(colors), [stylesFor, colors]);
}
