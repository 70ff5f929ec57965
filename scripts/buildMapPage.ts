/**
 * Bundles the map page into map/dist, or the directory in the first argument,
 * with the tiles of MAP_TILES_DIRECTORY.
 */
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const tilesDirectory = process.env.MAP_TILES_DIRECTORY || 'map/demo-tiles';
const outputDirectory = process.argv[2] ?? 'map/dist';
const metadataPath = path.join(tilesDirectory, 'metadata.json');

/** Wraps a file in the script that map/src/bundledFiles.ts loads. */
function writeDataScript(sourcePath: string, name: string): void {
  const scriptPath = path.join(outputDirectory, `${name}.js`);
  const base64 = readFileSync(sourcePath, 'base64');
  mkdirSync(path.dirname(scriptPath), { recursive: true });
  writeFileSync(
    scriptPath,
    `document.currentScript.dataset.base64="${base64}"`,
  );
}

function writeTileScripts(): void {
  rmSync(path.join(outputDirectory, 'tiles'), { recursive: true, force: true });
  readdirSync(tilesDirectory, { recursive: true, encoding: 'utf8' })
    .filter(tilePath => tilePath.endsWith('.pbf'))
    .forEach(tilePath =>
      writeDataScript(
        path.join(tilesDirectory, tilePath),
        path.join('tiles', tilePath.replace('.pbf', '')),
      ),
    );
}

function bundlePage(): void {
  const { bounds, minzoom, maxzoom } = JSON.parse(
    readFileSync(metadataPath, 'utf8'),
  );
  buildSync({
    entryPoints: { page: 'map/src/main.ts' },
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    // A file:// page cannot load ES modules.
    format: 'iife',
    target: ['chrome90', 'safari15'],
    loader: { '.woff2': 'file' },
    assetNames: '[name]',
    define: { TILESET: JSON.stringify({ bounds, minzoom, maxzoom }) },
  });
  copyFileSync('map/src/index.html', path.join(outputDirectory, 'index.html'));
}

if (!existsSync(metadataPath)) {
  console.error(
    `${metadataPath} does not exist: set MAP_TILES_DIRECTORY to a directory written by npm run map:build`,
  );
  process.exit(1);
}
bundlePage();
writeTileScripts();
writeDataScript(require.resolve('world-atlas/countries-50m.json'), 'world');
