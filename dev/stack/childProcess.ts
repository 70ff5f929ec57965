import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import pWaitFor from 'p-wait-for';
import { ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 5_000;
const RETAINED_LINE_COUNT = 30;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  environment?: Record<string, string>;
  /** Polled until it returns true. */
  isReady?: () => Promise<boolean>;
  onOutput?: (name: string, line: string) => void;
}

export interface ProcessHandle {
  pid: number;
  /** Resolves with the exit status and the last lines of output. */
  exited: Promise<string>;
  /** Sends SIGTERM to the process group, then SIGKILL after STOP_TIMEOUT_MS. */
  stop(): Promise<void>;
  /** Sends SIGKILL to the process group. */
  kill(): Promise<void>;
}

/** Starts a process in its own group, which is killed when this process exits. */
export async function startProcess({
  name,
  command,
  args,
  environment,
  isReady = async () => true,
  onOutput,
}: ProcessOptions): Promise<ProcessHandle> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const pid = await new Promise<number>((resolve, reject) => {
    child
      .once('spawn', () => resolve(child.pid as number))
      .once('error', reject);
  });

  let recentLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      recentLines = [...recentLines, line].slice(-RETAINED_LINE_COUNT);
      onOutput?.(name, line);
    });
  }

  let hasExited = false;
  function signalGroup(signal: NodeJS.Signals): void {
    try {
      if (!hasExited) {
        process.kill(-pid, signal);
      }
    } catch (error) {
      // ESRCH: the group has ended, and its `close` event is still pending.
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
        throw error;
      }
    }
  }
  const killGroup = (): void => signalGroup('SIGKILL');
  process.once('exit', killGroup);

  const exited = new Promise<string>(resolve => {
    child.once('close', (code, signal) => {
      hasExited = true;
      process.off('exit', killGroup);
      resolve(
        [
          `${name} exited with ${signal ?? `code ${code}`}`,
          ...recentLines,
        ].join('\n'),
      );
    });
  });

  await pWaitFor(async () => hasExited || (await isReady()), {
    interval: 100,
    timeout: {
      milliseconds: START_TIMEOUT_MS,
      message: `${name} was not ready after ${START_TIMEOUT_MS} ms`,
    },
  });
  if (hasExited) {
    throw new Error(await exited);
  }

  return {
    pid,
    exited,
    async stop() {
      signalGroup('SIGTERM');
      const timer = setTimeout(killGroup, STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timer);
    },
    async kill() {
      killGroup();
      await exited;
    },
  };
}
