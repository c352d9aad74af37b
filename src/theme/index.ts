export { BRAND_AMBER, type Colors, ON_ARTWORK } from './colors';
export { radius, spacing, TOUCH_TARGET } from './spacing';
export { type IconName, ThemeProvider } from './ThemeProvider';
export { useColors, useStyles } from './useStyles';
