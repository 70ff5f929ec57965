import { getDevDatabaseName, PROCESS_NAMES } from '../stack/stackConfig';
import { type Stack, startStack } from '../stack/startStack';
import { findTilesDirectory } from '../stack/webCommands';
import {
  printConsoleLogins,
  printLinkCodes,
  printOutputLine,
  printSection,
  printWarning,
  runUntilInterrupted,
} from './terminal';

const extractPath = process.env.OSM_EXTRACT || undefined;

function warnOfMissingOsrm(reason: string): void {
  printWarning(
    `OSRM is not running, so travel times are straight-line estimates (${reason}).`,
  );
}

function handleCrash(processName: string): void {
  if (processName === 'osrm') {
    warnOfMissingOsrm('it exited');
    return;
  }
  console.error(`${processName} exited unexpectedly.`);
  process.exit(1);
}

async function startDevelopment(): Promise<Stack> {
  console.log('Starting Siteround…');
  const stack = await startStack({
    databaseName: getDevDatabaseName(),
    ports: { api: 8000, preview: 5173, console: 5174 },
    extractPath,
    processNames: PROCESS_NAMES.filter(name => name !== 'osrm'),
    watchesSources: true,
    onOutput: printOutputLine,
    onCrash: handleCrash,
  });
  await stack.processes.osrm.start().catch((error: Error) => {
    const [lastLine] = error.message.split('\n').slice(-1);
    warnOfMissingOsrm(lastLine);
  });
  if (extractPath && !findTilesDirectory(extractPath)) {
    printWarning(
      `The map shows the demo region's streets only: run \`npm run map:build -- ${extractPath}\` and start again.`,
    );
  }

  printSection('Siteround is running. Ctrl-C stops it.', [
    ['App', stack.urls.preview],
    ['Dev panel', `${stack.urls.preview}/panel`],
    ['Console', stack.urls.console],
    ['API', stack.urls.api],
  ]);
  printLinkCodes();
  printConsoleLogins();
  return stack;
}

runUntilInterrupted(startDevelopment);
