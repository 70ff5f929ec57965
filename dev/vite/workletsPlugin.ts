import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync, type TransformOptions } from '@babel/core';
import type { Rolldown } from 'vite';

const APP_SOURCE = /^(?!.*\/node_modules\/).*\/src\/.*\.tsx?$/;
const LIBRARY_SOURCE =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list|zoom-toolkit)|@gorhom\/bottom-sheet)\/.*\.js$/;

/** Matches the directive, and the calls whose callbacks become worklets. */
const WORKLET_SYNTAX =
  /['"]worklet['"]|Gesture\.|\b(useAnimated\w+|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|\w+OnUI\w*)[(<]/;

const CACHE_DIRECTORY = 'node_modules/.cache/worklets';
const PLUGIN_MANIFEST_PATH = 'node_modules/react-native-worklets/package.json';

function buildBabelOptions(filename: string): TransformOptions {
  return {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [
      [
        'react-native-worklets/plugin',
        { disableSourceMaps: true, omitNativeOnlyData: true },
      ],
    ],
  };
}

/** Babel takes most of a build's time, so its output is kept between runs. */
async function transformWithCache(
  code: string,
  filename: string,
): Promise<string> {
  const options = buildBabelOptions(filename);
  const pluginManifest = await readFile(PLUGIN_MANIFEST_PATH, 'utf8');
  const cacheKey = hash(
    'sha256',
    JSON.stringify([code, options, pluginManifest]),
  );
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(cachePath)) {
    const result = await transformAsync(code, options);
    // The rename keeps a concurrent build from reading a partial file.
    const partialPath = `${cachePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(partialPath, result?.code ?? code);
    await rename(partialPath, cachePath);
  }
  return readFile(cachePath, 'utf8');
}

/** Applies the worklets Babel plugin, as Metro does through babel.config.js. */
export function createWorkletsPlugin(): Rolldown.Plugin & { enforce: 'pre' } {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARY_SOURCE], code: WORKLET_SYNTAX },
      handler: async (code, filename) => ({
        code: await transformWithCache(code, filename),
        map: null,
      }),
    },
  };
}
