import { readdirSync } from 'node:fs';
import { z } from 'zod';
import packageJson from '../../package.json';
import { runCommand } from './runCommand';

/** React Native itself, and Firebase, which is linked only if configured. */
const EXEMPT_PACKAGE_PATTERN = /^react-native$|^@react-native-firebase\//;

const cliConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

export async function checkAutolinking(): Promise<string[]> {
  const { dependencies } = cliConfigSchema.parse(
    JSON.parse(await runCommand('npx', ['react-native', 'config'])),
  );
  return Object.keys(packageJson.dependencies)
    .filter(name => hasNativeCode(name) && !EXEMPT_PACKAGE_PATTERN.test(name))
    .flatMap(name =>
      ['android', 'ios']
        .filter(platform => !dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not linked on ${platform}`),
    );
}
