import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createMapPagePlugin } from './mapPagePlugin.ts';

const { MAP_PAGE_DIRECTORY = path.join(import.meta.dirname, '../map/dist') } =
  process.env;

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  cacheDir:
    process.env.BUNDLER_CACHE_DIRECTORY ?? '../node_modules/.vite/console',
  plugins: [react(), createMapPagePlugin(MAP_PAGE_DIRECTORY)],
  server: {
    host: '127.0.0.1',
    proxy: {
      '/admin': {
        target: process.env.API_URL ?? 'http://127.0.0.1:8000',
        ws: true,
      },
    },
  },
});
