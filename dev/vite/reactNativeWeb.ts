import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin';

// The `.web.*` extensions select the libraries' own browser implementations.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export function createReactNativeWebConfig(isDevelopment: boolean): UserConfig {
  const define = { global: 'globalThis', __DEV__: String(isDevelopment) };
  return {
    plugins: [createWorkletsPlugin(), react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        transform: { define },
        resolve: { extensions },
        moduleTypes,
      },
    },
    build: { rolldownOptions: { moduleTypes } },
  };
}
