import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { darkColors, lightColors } from './colors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

const LIGHT = { ...MD3LightTheme, colors: lightColors };
const DARK = { ...MD3DarkTheme, colors: darkColors };

// Icons only decorate: the control around each one carries the label.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialDesignIcons
      name={name as IconName}
      size={size}
      color={color}
      aria-hidden
    />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK : LIGHT} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
