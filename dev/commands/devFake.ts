import { loadSampleInNode } from '../demoWeek/loadSampleInNode';
import { seedDemoWeek } from '../demoWeek/seedDemoWeek';
import { startFakeServer } from '../fakeServer/startFakeServer';
import { type Stack, startStack } from '../stack/startStack';
import {
  exitAfterCrash,
  printLinkCodes,
  printOutputLine,
  printSection,
  runUntilInterrupted,
} from './terminal';

/** The fake server runs in this process, and ends with it. */
async function startFakeDevelopment(): Promise<Stack> {
  console.log('Starting Siteround…');
  const stack = await startStack({
    ports: { api: 8000, preview: 5173 },
    processNames: ['preview'],
    watchesSources: true,
    usesFakeServer: true,
    onOutput: printOutputLine,
    onCrash: exitAfterCrash,
  });
  await startFakeServer(stack.ports);
  await seedDemoWeek(stack.urls.api, loadSampleInNode);

  printSection('Siteround is running on the fake server. Ctrl-C stops it.', [
    ['App', stack.urls.preview],
    ['Dev panel', `${stack.urls.preview}/panel`],
    ['API', stack.urls.api],
  ]);
  printLinkCodes();
  return stack;
}

runUntilInterrupted(startFakeDevelopment);
