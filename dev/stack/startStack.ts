import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import {
  createProcessHandle,
  type ProcessHandle,
  runCommand,
  type ServerCommand,
} from './childProcess';
import { CLI_PATH } from './paths';
import { buildRoadGraphIfAbsent, getRoadGraphPath } from './roadGraph';
import {
  buildApiCommand,
  buildDatabaseCommand,
  buildOsrmCommand,
  buildPanelCommand,
  buildSmtpCommand,
  buildWorkerCommand,
} from './serverCommands';
import {
  createStackConfig,
  PROCESS_NAMES,
  type ProcessName,
  type StackConfig,
  type StackOptions,
} from './stackConfig';
import {
  buildWebServerCommand,
  bundleMapPage,
  bundleWebTarget,
} from './webCommands';

const DATABASE_CLIENTS: ProcessName[] = ['api', 'panel', 'worker'];

/** A process that `processNames` omitted can be started through its handle. */
interface StackProcesses extends Record<
  Exclude<ProcessName, 'api'>,
  ProcessHandle
> {
  /** In the order of `urls.apiProcesses`. */
  api: ProcessHandle[];
}

export interface Stack extends StackConfig {
  processes: StackProcesses;
  /** Stops every process, and deletes a temporary database with its files. */
  stop(): Promise<void>;
}

async function createProcesses(
  config: StackConfig,
  { onOutput, onCrash }: StackOptions,
): Promise<StackProcesses> {
  function createHandle(command: ServerCommand): ProcessHandle {
    return createProcessHandle({ ...command, onOutput, onCrash });
  }

  const graphPath = await getRoadGraphPath(config.extractPath);
  return {
    api: config.apiPorts.map(port =>
      createHandle(buildApiCommand(config, port)),
    ),
    panel: createHandle(buildPanelCommand(config)),
    worker: createHandle(buildWorkerCommand(config)),
    smtp: createHandle(buildSmtpCommand(config)),
    osrm: createHandle({
      ...buildOsrmCommand(config, graphPath),
      prepareFiles: () => buildRoadGraphIfAbsent(config.extractPath, graphPath),
    }),
    preview: createHandle(buildWebServerCommand(config, 'preview')),
    console: createHandle(buildWebServerCommand(config, 'console')),
  };
}

/** Unlike `Promise.all`, leaves nothing in progress when it rejects. */
async function settleAll(tasks: unknown[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

function startProcesses(
  stack: Stack,
  processNames: readonly ProcessName[],
  usesDatabase: boolean,
): Promise<void> {
  const usesMap =
    processNames.includes('preview') || processNames.includes('console');
  const servesConsoleBuild =
    processNames.includes('console') && !stack.watchesSources;

  const databaseTask =
    usesDatabase &&
    runCommand(buildDatabaseCommand(stack, 'prepare', stack.extractPath));
  const mapTask = usesMap && bundleMapPage(stack);
  const consoleTask = servesConsoleBuild && bundleConsole();

  async function bundleConsole(): Promise<void> {
    await mapTask;
    stack.environment.CONSOLE_DIRECTORY = await bundleWebTarget(
      stack,
      'console',
    );
  }

  async function startProcess(name: ProcessName): Promise<void> {
    if (DATABASE_CLIENTS.includes(name)) {
      await databaseTask;
    }
    if (name === 'api') {
      await consoleTask;
      await settleAll(stack.processes.api.map(handle => handle.start()));
    } else if (name !== 'console') {
      await stack.processes[name].start();
    } else if (!servesConsoleBuild) {
      await mapTask;
      await stack.processes.console.start();
    }
  }

  return settleAll([
    databaseTask,
    mapTask,
    consoleTask,
    ...processNames.map(startProcess),
  ]);
}

/** Resolves when every process in `processNames` is ready. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const { processNames = PROCESS_NAMES, databaseName } = options;
  const usesDatabase = processNames.some(name =>
    DATABASE_CLIENTS.includes(name),
  );
  const config = await createStackConfig(options);
  if (usesDatabase && !existsSync(CLI_PATH)) {
    throw new Error(
      "The server's packages are missing: run `poetry -P server install`.",
    );
  }
  if (!existsSync(config.extractPath)) {
    throw new Error(`The extract ${config.extractPath} does not exist.`);
  }
  await mkdir(config.dataDirectory, { recursive: true });
  const processes = await createProcesses(config, options);

  async function stop(): Promise<void> {
    const handles: ProcessHandle[] = Object.values(processes).flat();
    await Promise.all(handles.map(handle => handle.stop()));
    if (databaseName === undefined) {
      await rm(config.dataDirectory, { recursive: true, force: true });
      if (usesDatabase) {
        await runCommand(buildDatabaseCommand(config, 'drop'));
      }
    }
  }

  const stack = { ...config, processes, stop };
  try {
    await startProcesses(stack, processNames, usesDatabase);
  } catch (error) {
    // A cleanup failure must not hide the cause.
    await Promise.allSettled([stop()]);
    throw error;
  }
  return stack;
}
