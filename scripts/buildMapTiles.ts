/** Builds the vector tiles of an OpenStreetMap extract into .data/tiles/NAME. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

const EXTRACT_EXTENSION = '.osm.pbf';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function runTilemaker(extractPath: string, outputDirectory: string): void {
  const { error, status } = spawnSync(
    'tilemaker',
    [
      `--input=${extractPath}`,
      `--output=${outputDirectory}`,
      '--config=map/tilemaker/config.json',
      '--process=map/tilemaker/process.lua',
      ...process.argv.slice(3),
    ],
    { stdio: 'inherit' },
  );
  if (error) {
    exitWithError(`tilemaker 2 must be on PATH: ${error.message}`);
  }
  if (status !== 0) {
    exitWithError(`tilemaker failed on ${extractPath}`);
  }
}

const extractPath = process.argv[2] ?? '';
if (!extractPath.endsWith(EXTRACT_EXTENSION)) {
  exitWithError('usage: npm run map:build -- FILE.osm.pbf [TILEMAKER_OPTIONS]');
}
if (!existsSync(extractPath)) {
  exitWithError(`${extractPath} does not exist`);
}

const regionName = path.basename(extractPath, EXTRACT_EXTENSION);
const tilesDirectory = path.join('.data/tiles', regionName);
// A failed run must leave the previous tiles intact.
const stagingDirectory = `${tilesDirectory}.partial`;
rmSync(stagingDirectory, { recursive: true, force: true });
mkdirSync(stagingDirectory, { recursive: true });
runTilemaker(extractPath, stagingDirectory);
rmSync(tilesDirectory, { recursive: true, force: true });
renameSync(stagingDirectory, tilesDirectory);
console.log(
  `Bundle these tiles with: MAP_TILES_DIRECTORY=${tilesDirectory} npm run map:bundle`,
);
