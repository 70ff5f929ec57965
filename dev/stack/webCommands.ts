import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Command, runCommand, type ServerCommand } from './childProcess';
import { DATA_DIRECTORY, DEMO_EXTRACT_PATH } from './paths';
import { HOST, isPortOpen } from './ports';
import type { StackConfig } from './stackConfig';

const VITE_CONFIG_PATHS = {
  preview: 'dev/vite/preview.config.ts',
  console: 'console/vite.config.ts',
};

type WebTarget = keyof typeof VITE_CONFIG_PATHS;

/** Returns the tiles that `npm run map:build` made of the extract, if any. */
export function findTilesDirectory(extractPath: string): string | undefined {
  const builtDirectory = path.join(
    DATA_DIRECTORY,
    'tiles',
    path.basename(extractPath, '.osm.pbf'),
  );
  const hasBuiltTiles =
    extractPath !== DEMO_EXTRACT_PATH && existsSync(builtDirectory);
  return (
    process.env.MAP_TILES_DIRECTORY ||
    (hasBuiltTiles ? builtDirectory : undefined)
  );
}

function getBuildDirectory(
  config: StackConfig,
  target: WebTarget | 'map',
): string {
  return path.join(config.dataDirectory, 'dist', target);
}

function buildViteCommand(
  config: StackConfig,
  target: WebTarget,
  args: string[],
): Command {
  return {
    name: target,
    command: 'node_modules/.bin/vite',
    args: [
      ...args,
      `--config=${VITE_CONFIG_PATHS[target]}`,
      '--logLevel=error',
      '--clearScreen=false',
    ],
    environment: {
      API_URL: config.urls.api,
      PANEL_API_URL: config.urls.panel,
      MAP_PAGE_DIRECTORY: getBuildDirectory(config, 'map'),
      VITE_CONSOLE_URL: config.urls.console,
      VITE_IS_DEMO_REGION: String(config.isDemoRegion),
      VITE_USES_FAKE_SERVER: String(config.usesFakeServer),
      // Vite allows one process per cache directory, and test runs overlap.
      ...(!config.watchesSources && {
        BUNDLER_CACHE_DIRECTORY: path.join(config.dataDirectory, 'vite'),
      }),
    },
  };
}

export async function bundleMapPage(config: StackConfig): Promise<void> {
  await runCommand({
    name: 'map',
    command: 'node_modules/.bin/tsx',
    args: ['scripts/buildMapPage.ts', getBuildDirectory(config, 'map')],
    environment: {
      MAP_TILES_DIRECTORY: findTilesDirectory(config.extractPath) ?? '',
    },
  });
}

/** Returns the directory of the build. */
export async function bundleWebTarget(
  config: StackConfig,
  target: WebTarget,
): Promise<string> {
  const buildDirectory = getBuildDirectory(config, target);
  await runCommand(
    buildViteCommand(config, target, [
      'build',
      `--outDir=${buildDirectory}`,
      '--emptyOutDir',
    ]),
  );
  return buildDirectory;
}

export function buildWebServerCommand(
  config: StackConfig,
  target: WebTarget,
): ServerCommand {
  const port = config.ports[target];
  const modeArgs = config.watchesSources
    ? ['dev']
    : ['preview', `--outDir=${getBuildDirectory(config, target)}`];
  return {
    ...buildViteCommand(config, target, [
      ...modeArgs,
      `--host=${HOST}`,
      `--port=${port}`,
      '--strictPort',
    ]),
    prepareFiles: config.watchesSources
      ? undefined
      : () => bundleWebTarget(config, target),
    isReady: () => isPortOpen(port),
  };
}
