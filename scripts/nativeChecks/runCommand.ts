import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns the standard output. A failure's error holds the standard error. */
export async function runCommand(
  executable: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    maxBuffer: Infinity,
    env: { ...process.env, ...environment },
  });
  return stdout;
}
