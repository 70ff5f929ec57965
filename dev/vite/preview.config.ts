// Storybook would merge a file named dev/vite.config.ts into its own config.
import path from 'node:path';
import sirv from 'sirv';
import {
  type Connect,
  defineConfig,
  mergeConfig,
  type ProxyOptions,
} from 'vite';
import { API_PATH, PANEL_API_PATH } from './proxyPaths.ts';
import { createReactNativeWebConfig } from './reactNativeWeb.ts';

const {
  API_URL = 'http://127.0.0.1:8000',
  PANEL_API_URL = 'http://127.0.0.1:8001',
  MAP_PAGE_DIRECTORY = path.join(import.meta.dirname, '../../map/dist'),
  BUNDLER_CACHE_DIRECTORY = '../node_modules/.vite/preview',
} = process.env;

function createProxy(
  prefix: string,
  target: string,
): Record<string, ProxyOptions> {
  return {
    [`${prefix}/`]: {
      target,
      ws: true,
      rewrite: url => url.slice(prefix.length),
    },
  };
}

function serveMapPage({ middlewares }: { middlewares: Connect.Server }): void {
  const serveFile = sirv(MAP_PAGE_DIRECTORY, { dev: true });
  // Without `next`, a missing tile is a 404 instead of the preview's index.html.
  middlewares.use('/map-page', (request, response) =>
    serveFile(request, response),
  );
}

export default defineConfig(({ command }) =>
  mergeConfig(createReactNativeWebConfig(command === 'serve'), {
    root: path.dirname(import.meta.dirname),
    cacheDir: BUNDLER_CACHE_DIRECTORY,
    plugins: [
      {
        name: 'map-page',
        configureServer: serveMapPage,
        configurePreviewServer: serveMapPage,
      },
    ],
    server: {
      cors: false,
      warmup: { clientFiles: ['./main.tsx', './panel/main.tsx'] },
      proxy: {
        ...createProxy(API_PATH, API_URL),
        ...createProxy(PANEL_API_PATH, PANEL_API_URL),
      },
    },
    // Only tests use the build, and their stack traces need the original names.
    build: { minify: false, reportCompressedSize: false },
  }),
);
