import { cpSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';
import type { Plugin } from 'vite';

/** Serves the bundled map page at /console/map/, and copies it into the build. */
export function createMapPagePlugin(mapDirectory: string): Plugin {
  return {
    name: 'map-page',
    configureServer({ middlewares }) {
      const serveFile = sirv(mapDirectory, { dev: true });
      // Without `next`, a missing tile is a 404 instead of the console's index.html.
      middlewares.use('/console/map', (request, response) =>
        serveFile(request, response),
      );
    },
    writeBundle({ dir }) {
      cpSync(mapDirectory, path.join(dir!, 'map'), { recursive: true });
    },
  };
}
