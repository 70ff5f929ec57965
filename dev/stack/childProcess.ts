import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import pWaitFor from 'p-wait-for';
import { ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 3_000;
const RETAINED_LINE_COUNT = 30;

// Runs the command, and kills its process group when standard input ends. The
// input is a pipe from this process, so no orphan remains even after a SIGKILL.
const SUPERVISOR_SCRIPT =
  'exec 3<&0; (read -r line <&3; kill -KILL -$$) & exec "$@"';

export interface Command {
  name: string;
  command: string;
  args: string[];
  environment?: Record<string, string>;
  onOutput?: (name: string, line: string) => void;
}

export interface ServerCommand extends Command {
  /** Runs before each start. */
  prepareFiles?: () => Promise<unknown>;
  /** Polled until it returns true. */
  isReady: (recentLines: string[]) => boolean | Promise<boolean>;
  /** Called when the process exits after it was ready, without being stopped. */
  onCrash?: (name: string) => void;
}

export interface ProcessHandle {
  getPid(): number | undefined;
  /** Resolves when the process is ready. It can follow `stop` or `kill`. */
  start(): Promise<void>;
  /** Sends SIGTERM, and kills the process group after STOP_TIMEOUT_MS. */
  stop(): Promise<void>;
  /** Sends SIGKILL to the process group. */
  kill(): Promise<void>;
}

interface ProcessGroup {
  leader: ChildProcess;
  recentLines: string[];
  hasExited: boolean;
  exitCode: Promise<number | null>;
}

function killGroup(group: ProcessGroup): void {
  try {
    process.kill(-Number(group.leader.pid), 'SIGKILL');
  } catch (error) {
    // ESRCH means that the group has no process left.
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
      throw error;
    }
  }
}

/** OSRM and Celery have child processes, so each command gets its own group. */
async function spawnGroup({
  name,
  command,
  args,
  environment,
  onOutput,
}: Command): Promise<ProcessGroup> {
  const child = spawn('sh', ['-c', SUPERVISOR_SCRIPT, name, command, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'pipe',
    detached: true,
  });
  await once(child, 'spawn');

  const group: ProcessGroup = {
    leader: child,
    recentLines: [],
    hasExited: false,
    exitCode: once(child, 'close').then(([exitCode]) => {
      group.hasExited = true;
      return exitCode;
    }),
  };
  child.once('exit', () => killGroup(group));

  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      group.recentLines = [...group.recentLines, line].slice(
        -RETAINED_LINE_COUNT,
      );
      onOutput?.(name, line);
    });
  }
  return group;
}

function createExitError(name: string, group: ProcessGroup): Error {
  return new Error(`${name}: ${group.recentLines.join('\n')}`);
}

/** Runs a command to completion and returns the last lines of its output. */
export async function runCommand(command: Command): Promise<string[]> {
  const group = await spawnGroup(command);
  if ((await group.exitCode) !== 0) {
    throw createExitError(command.name, group);
  }
  return group.recentLines;
}

export function createProcessHandle(command: ServerCommand): ProcessHandle {
  const { name, prepareFiles, isReady, onCrash } = command;
  let currentGroup: ProcessGroup | undefined;

  async function start(): Promise<void> {
    await prepareFiles?.();
    const group = await spawnGroup(command);
    currentGroup = group;
    await pWaitFor(() => group.hasExited || isReady(group.recentLines), {
      interval: 100,
      timeout: {
        milliseconds: START_TIMEOUT_MS,
        message: `${name} was not ready after ${START_TIMEOUT_MS} ms`,
      },
    });
    if (group.hasExited) {
      throw createExitError(name, group);
    }
    void group.exitCode.then(() => currentGroup === group && onCrash?.(name));
  }

  async function terminateGroup(signal: NodeJS.Signals): Promise<void> {
    const group = currentGroup;
    currentGroup = undefined;
    if (group && !group.hasExited) {
      group.leader.kill(signal);
      const timer = setTimeout(killGroup, STOP_TIMEOUT_MS, group);
      await group.exitCode;
      clearTimeout(timer);
    }
  }

  return {
    getPid: () => currentGroup?.leader.pid,
    start,
    stop: () => terminateGroup('SIGTERM'),
    kill: () => terminateGroup('SIGKILL'),
  };
}
