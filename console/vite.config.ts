import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  cacheDir:
    process.env.BUNDLER_CACHE_DIRECTORY ?? '../node_modules/.vite/console',
  plugins: [react()],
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
