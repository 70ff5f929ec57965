import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { mergeConfig } from 'vite';
import { createWorkletsPlugin } from '../vite/workletsPlugin.ts';

// Vite reloads every open story when it discovers a library that it has not
// bundled yet, so libraries with many entry points are listed by pattern.
const PREBUNDLED_LIBRARIES = [
  '@fortawesome/free-solid-svg-icons/fa*',
  '@fortawesome/react-native-fontawesome',
  '@gorhom/bottom-sheet',
  '@hookform/resolvers/zod',
  '@mapbox/polyline',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  '@tanstack/react-query',
  'async-mutex',
  'axios',
  'buffer',
  'crc-32',
  'escape-html',
  'fast-deep-equal',
  'geolib',
  'i18next',
  'iconv-lite',
  'intl-pluralrules',
  'isutf8',
  'jszip',
  'papaparse',
  'react-error-boundary',
  'react-hook-form',
  'react-i18next',
  'react-native-gesture-handler',
  'react-native-mask-input',
  'react-native-paper',
  'react-native-reanimated',
  'react-native-reorderable-list',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-toast-message',
  'react-native-uuid',
  'react-native-worklets',
  'react-native-zoom-toolkit',
  'sql.js',
  'xlsx',
  'zod',
  'zustand',
  'zustand/react/shallow',
  'zustand/vanilla',
];

export default {
  framework: '@storybook/react-native-web-vite',
  stories: ['../../src/**/*.stories.tsx'],
  staticDirs: [{ from: '../../map/dist', to: '/map-page' }],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: config =>
    mergeConfig(config, {
      plugins: [createWorkletsPlugin()],
      optimizeDeps: {
        include: PREBUNDLED_LIBRARIES,
        // date-fns is published as ES modules, which need no bundling.
        exclude: ['date-fns'],
        rolldownOptions: { plugins: [createWorkletsPlugin()] },
      },
      server: {
        watch: { ignored: ['**/{.data,.venv,android,ios,dist}/**'] },
      },
    }),
} satisfies StorybookConfig;
