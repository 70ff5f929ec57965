import path from 'node:path';
import type { Command, ServerCommand } from './childProcess';
import { PYTHON_PATH } from './paths';
import { HOST, isPortOpen } from './ports';
import type { StackConfig } from './stackConfig';

function buildPythonCommand(
  name: string,
  { environment }: StackConfig,
  moduleArgs: string[],
): Command {
  return {
    name,
    command: PYTHON_PATH,
    args: ['-m', ...moduleArgs],
    environment,
  };
}

function buildUvicornCommand(
  name: string,
  config: StackConfig,
  factory: string,
  port: number,
): ServerCommand {
  return {
    ...buildPythonCommand(name, config, [
      'uvicorn',
      factory,
      '--factory',
      `--host=${HOST}`,
      `--port=${port}`,
      '--log-level=warning',
    ]),
    isReady: () => isPortOpen(port),
  };
}

export function buildDatabaseCommand(
  config: StackConfig,
  ...args: string[]
): Command {
  return buildPythonCommand('database', config, [
    'siteround_dev.database',
    ...args,
  ]);
}

export function buildApiCommand(
  config: StackConfig,
  port: number,
): ServerCommand {
  return buildUvicornCommand('api', config, 'siteround.main:create_app', port);
}

export function buildPanelCommand(config: StackConfig): ServerCommand {
  return buildUvicornCommand(
    'panel',
    config,
    'siteround_dev.panel_api:create_app',
    config.ports.panel,
  );
}

export function buildWorkerCommand(config: StackConfig): ServerCommand {
  return {
    ...buildPythonCommand('worker', config, [
      'celery',
      '--app=siteround.worker',
      '--quiet',
      'worker',
      '--concurrency=2',
      '--loglevel=INFO',
      '--beat',
      `--schedule=${path.join(config.dataDirectory, 'celery-schedule')}`,
    ]),
    isReady: recentLines => recentLines.some(line => line.endsWith(' ready.')),
  };
}

export function buildSmtpCommand(config: StackConfig): ServerCommand {
  return {
    ...buildPythonCommand('mail', config, [
      'aiosmtpd',
      '--nosetuid',
      `--listen=${HOST}:${config.ports.smtp}`,
      '--class=siteround_dev.mail_server.MailRecorder',
      config.mailDirectory,
    ]),
    isReady: () => isPortOpen(config.ports.smtp),
  };
}

export function buildOsrmCommand(
  config: StackConfig,
  graphPath: string,
): ServerCommand {
  return {
    ...buildPythonCommand('osrm', config, [
      'osrm',
      'routed',
      graphPath,
      `--ip=${HOST}`,
      `--port=${config.ports.osrm}`,
      '--max-table-size=2100',
      '--max-viaroute-size=1100',
      // The access log, at level INFO, holds coordinates.
      '--verbosity=WARNING',
    ]),
    isReady: () => isPortOpen(config.ports.osrm),
  };
}
