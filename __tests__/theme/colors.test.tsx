import { darkColors, lightColors } from '../../src/theme/colors';

/** WCAG's relative luminance of `#RRGGBB`. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_, colors) => {
  test.each(['onSurface', 'onSurfaceVariant', 'primary', 'tertiary'])(
    '%s is readable on the strongest tint',
    role => {
      expect(
        contrast(colors[role], colors.elevation.level5),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each([
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onSurfaceVariant', 'surfaceVariant'],
    ['inversePrimary', 'inverseSurface'],
  ])('%s is readable on %s', (text, ground) => {
    expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
