import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const APP_SOURCE = /^(?!.*\/node_modules\/).*\/src\/.*\.tsx?$/;
const LIBRARY_SOURCE =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list)|@gorhom\/bottom-sheet)\/.*\.js$/;

/** Matches the directive, and the calls whose callbacks become worklets. */
const WORKLET_SYNTAX =
  /['"]worklet['"]|Gesture\.|\b(useAnimated\w+|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|\w+OnUI\w*)[(<]/;

/** Applies the worklets Babel plugin, as Metro does through babel.config.js. */
export function createWorkletsPlugin(): Rolldown.Plugin & { enforce: 'pre' } {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARY_SOURCE], code: WORKLET_SYNTAX },
      async handler(code, filename) {
        const result = await transformAsync(code, {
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
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
