/** Checks the phone builds as far as is possible without Xcode or Android's SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './nativeChecks/androidProject';
import { checkAutolinking } from './nativeChecks/autolinking';
import { checkIosProject } from './nativeChecks/iosProject';
import { checkReleaseBundle } from './nativeChecks/releaseBundle';

/** `check` returns its problems; an exception counts as one. */
async function runCheck(
  title: string,
  check: () => string[] | Promise<string[]>,
): Promise<void> {
  let problems: string[];
  try {
    problems = await check();
  } catch (error) {
    problems = [String(error)];
  }
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'siteround-'));
  await Promise.all([
    runCheck('Android project', () => checkAndroidProject('android')),
    runCheck('iOS project', () => checkIosProject('ios')),
    runCheck('Autolinking', checkAutolinking),
    ...['android', 'ios'].map(platform =>
      runCheck(`Release bundle for ${platform}`, () =>
        checkReleaseBundle(platform, outputDirectory),
      ),
    ),
  ]);
  rmSync(outputDirectory, { recursive: true });
}

void main();
