import { assertNoDevCode } from '../dev/release/devCode';
import { requireSettings } from '../src/utils/requireSettings';

test('a release names each Firebase setting that it lacks', () => {
  expect(() =>
    requireSettings({ KEY: undefined, APP: 'set', PROJECT: ' ' }),
  ).toThrow('Missing from .env: KEY, PROJECT');
});

test.each([
  'dev/addresses.ts',
  'test/phone.ts',
  'node_modules/react-native-web/dist/index.js',
])('a release bundle that holds %s is refused', file => {
  const innocent = ['src/App.tsx', 'node_modules/some-library/dev/index.js'];

  expect(() => assertNoDevCode('ios', [...innocent, file])).toThrow(
    `development code: ${file}`,
  );
});
