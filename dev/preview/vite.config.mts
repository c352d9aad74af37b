import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const ports = JSON.parse(process.env.PREVIEW_PORTS!);

/** Libraries ship `.web` files of their own. The app has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const define = {
  global: 'globalThis',
  __DEV__: 'true',
  'process.env': JSON.stringify({ NODE_ENV: 'development' }),
  PREVIEW_PORTS: JSON.stringify(ports),
};

/** Reanimated needs its Babel plugin wherever a worklet is written. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (
      filename.includes('/.vite/') ||
      !/['"]worklet['"]|useAnimatedStyle/.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig({
  server: { host: '127.0.0.1', port: ports.preview, strictPort: true },
  cacheDir: `../../node_modules/.vite/${ports.preview}`,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  define,
  plugins: [worklets],
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx', '.ttf': 'dataurl' },
      transform: { define },
      plugins: [worklets],
    },
  },
});
