import axios from 'axios';
import { DEMO_COMPANY } from '../data/demo';
import { loadSampleInNode } from '../demoWeek/loadSampleInNode';
import { seedDemoWeek } from '../demoWeek/seedDemoWeek';
import { getDevDatabaseName, PROCESS_NAMES } from '../stack/stackConfig';
import { type Stack, startStack } from '../stack/startStack';
import { findTilesDirectory } from '../stack/webCommands';
import {
  exitAfterCrash,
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
  } else {
    exitAfterCrash(processName);
  }
}

async function seedDemoWeekIfAbsent({
  isDemoRegion,
  urls,
}: Stack): Promise<void> {
  const { data: jobCount } = await axios.get<number>(
    `${urls.panel}/companies/${DEMO_COMPANY.id}/job-count`,
    { proxy: false },
  );
  if (isDemoRegion && jobCount === 0) {
    await seedDemoWeek(urls.api, loadSampleInNode);
  }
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
  await seedDemoWeekIfAbsent(stack).catch((error: Error) =>
    printWarning(
      `The demo week was not seeded: use Reset demo in the dev panel (${error.message}).`,
    ),
  );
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
