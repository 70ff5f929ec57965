import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { checkBundledSource } from './bundledSources';
import { runCommand } from './runCommand';

/** The compiler that React Native's own build steps use. */
const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const sourceMapSchema = z.object({
  sources: z.array(z.string()).nonempty(),
  sourcesContent: z.array(z.string()),
});

export async function checkReleaseBundle(
  platform: string,
  outputDirectory: string,
): Promise<string[]> {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  await runCommand(
    'npx',
    [
      'react-native',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { API_URL: 'https://siteround.example' },
  );
  await runCommand(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const { sources, sourcesContent } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  return sources.flatMap((sourcePath, index) =>
    checkBundledSource(path.relative('.', sourcePath), sourcesContent[index]),
  );
}
