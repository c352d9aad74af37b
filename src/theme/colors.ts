import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export type Colors = MD3Theme['colors'];

export const BRAND_AMBER = '#F2B134';

/** For what lies over artwork, which is the same in light and dark. */
export const ON_ARTWORK = { scrim: 'rgba(0, 0, 0, 0.76)', text: '#FFFFFF' };

export const lightColors: Colors = {
  ...MD3LightTheme.colors,
  primary: '#7D5700',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFDEA9',
  onPrimaryContainer: '#271900',
  secondary: '#6E5C3F',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#F8DFBB',
  onSecondaryContainer: '#261904',
  tertiary: '#42662F',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#D0EBBF',
  onTertiaryContainer: '#0C2005',
  background: '#FFF8F1',
  onBackground: '#201B13',
  surface: '#FFF8F1',
  onSurface: '#201B13',
  surfaceVariant: '#EEE0CF',
  onSurfaceVariant: '#4E4539',
  outline: '#807667',
  outlineVariant: '#D2C5B4',
  inverseSurface: '#362F27',
  inverseOnSurface: '#FBEFE2',
  inversePrimary: BRAND_AMBER,
  backdrop: 'rgba(0, 0, 0, 0.5)',
  elevation: {
    level0: 'transparent',
    level1: '#FBF0E3',
    level2: '#F7EBDC',
    level3: '#F3E6D5',
    level4: '#F0E3D1',
    level5: '#ECDFCC',
  },
};

export const darkColors: Colors = {
  ...MD3DarkTheme.colors,
  primary: BRAND_AMBER,
  onPrimary: '#352300',
  primaryContainer: '#5F4100',
  onPrimaryContainer: '#FFDEA9',
  secondary: '#DBC3A1',
  onSecondary: '#3C2E16',
  secondaryContainer: '#54442A',
  onSecondaryContainer: '#F8DFBB',
  tertiary: '#B4CFA4',
  onTertiary: '#213618',
  tertiaryContainer: '#374D2C',
  onTertiaryContainer: '#D0EBBF',
  background: '#15130F',
  onBackground: '#ECE1D4',
  surface: '#15130F',
  onSurface: '#ECE1D4',
  surfaceVariant: '#3D362C',
  onSurfaceVariant: '#D2C5B4',
  outline: '#9A8F80',
  outlineVariant: '#4E4539',
  inverseSurface: '#ECE1D4',
  inverseOnSurface: '#362F27',
  inversePrimary: '#7D5700',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  elevation: {
    level0: 'transparent',
    level1: '#1F1B15',
    level2: '#252019',
    level3: '#2C261E',
    level4: '#302A21',
    level5: '#362F25',
  },
};
