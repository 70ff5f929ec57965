import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { DATA_DIRECTORY, DEMO_EXTRACT_PATH, DEV_DIRECTORY } from './paths';
import { findFreePort, getLoopbackUrl, HOST } from './ports';

const SECRET_KEY = 'development-secret-key-not-for-production';
const DEFAULT_DATABASE_URL = 'postgresql:///siteround';

export const PROCESS_NAMES = [
  'api',
  'panel',
  'worker',
  'smtp',
  'osrm',
  'preview',
  'console',
] as const;
export type ProcessName = (typeof PROCESS_NAMES)[number];
type Ports = Record<Exclude<ProcessName, 'worker'>, number>;

export interface StackOptions {
  /** Without it, the stack gets a temporary database and data directory. */
  databaseName?: string;
  /** An omitted port is any free port. */
  ports?: Partial<Ports>;
  /** Defaults to the demo region. */
  extractPath?: string;
  /** Defaults to every process. */
  processNames?: readonly ProcessName[];
  apiProcessCount?: number;
  /** Serves the preview and the console from source instead of from builds. */
  watchesSources?: boolean;
  /** Tells the dev panel that the fake server listens on the API's port. */
  usesFakeServer?: boolean;
  onOutput?: (name: string, line: string) => void;
  onCrash?: (name: string) => void;
}

export interface StackUrls {
  /** The URL of the first API process. */
  api: string;
  apiProcesses: string[];
  panel: string;
  osrm: string;
  preview: string;
  console: string;
}

export interface StackConfig {
  extractPath: string;
  isDemoRegion: boolean;
  watchesSources: boolean;
  usesFakeServer: boolean;
  dataDirectory: string;
  mailDirectory: string;
  ports: Ports;
  apiPorts: number[];
  urls: StackUrls;
  /** The server's settings, which the operator CLI also needs. */
  environment: Record<string, string>;
}

function parseDatabaseUrl(): URL {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must be a postgresql:// URL.');
  }
  return new URL(databaseUrl.replace(/^postgres:/, 'postgresql:'));
}

export function getDevDatabaseName(): string {
  return parseDatabaseUrl().pathname.slice(1) || 'siteround';
}

async function assignPorts(requiredPorts: Partial<Ports>): Promise<Ports> {
  return {
    api: await findFreePort(requiredPorts.api),
    panel: await findFreePort(requiredPorts.panel),
    smtp: await findFreePort(requiredPorts.smtp),
    osrm: await findFreePort(requiredPorts.osrm),
    preview: await findFreePort(requiredPorts.preview),
    console: await findFreePort(requiredPorts.console),
  };
}

export async function createStackConfig({
  databaseName = `siteround_tmp_${randomBytes(4).toString('hex')}`,
  ports: requiredPorts = {},
  extractPath = DEMO_EXTRACT_PATH,
  apiProcessCount = 1,
  watchesSources = false,
  usesFakeServer = false,
}: StackOptions): Promise<StackConfig> {
  const ports = await assignPorts(requiredPorts);
  const apiPorts = [ports.api];
  while (apiPorts.length < apiProcessCount) {
    apiPorts.push(await findFreePort());
  }
  const databaseUrl = parseDatabaseUrl();
  databaseUrl.pathname = databaseName;
  const dataDirectory = path.join(DATA_DIRECTORY, 'stacks', databaseName);
  // As in production, the API serves the console's build.
  const publicUrl = getLoopbackUrl(watchesSources ? ports.console : ports.api);

  return {
    extractPath: path.resolve(extractPath),
    isDemoRegion: path.resolve(extractPath) === DEMO_EXTRACT_PATH,
    watchesSources,
    usesFakeServer,
    dataDirectory,
    mailDirectory: path.join(dataDirectory, 'mail'),
    ports,
    apiPorts,
    urls: {
      api: getLoopbackUrl(ports.api),
      apiProcesses: apiPorts.map(getLoopbackUrl),
      panel: getLoopbackUrl(ports.panel),
      osrm: getLoopbackUrl(ports.osrm),
      preview: getLoopbackUrl(ports.preview),
      console: `${publicUrl}/console/`,
    },
    environment: {
      DATABASE_URL: databaseUrl.href,
      CELERY_BROKER_URL: databaseUrl.href.replace(
        'postgresql:',
        'sqla+postgresql+psycopg:',
      ),
      SECRET_KEY,
      PUBLIC_URL: publicUrl,
      MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
      OSRM_URL: getLoopbackUrl(ports.osrm),
      SMTP_HOST: HOST,
      SMTP_PORT: String(ports.smtp),
      SMTP_STARTTLS: 'false',
      SMTP_USERNAME: '',
      PYTHONPATH: DEV_DIRECTORY,
      PYTHONUNBUFFERED: '1',
      // Without the bytecode cache, each process compiles every package again.
      PYTHONDONTWRITEBYTECODE: '',
    },
  };
}
