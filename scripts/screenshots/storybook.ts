import { createProcessHandle } from '../../dev/stack/childProcess';
import {
  findFreePort,
  getLoopbackUrl,
  HOST,
  isPortOpen,
} from '../../dev/stack/ports';

export interface StorybookServer {
  url: string;
  stop?: () => Promise<void>;
}

interface StoryIndex {
  entries: Record<string, { id: string; importPath: string }>;
}

export async function startStorybook(): Promise<StorybookServer> {
  const port = await findFreePort();
  const { start, stop } = createProcessHandle({
    name: 'storybook',
    command: 'node_modules/.bin/storybook',
    args: [
      'dev',
      '--ci',
      '--no-version-updates',
      '--config-dir=dev/storybook',
      `--host=${HOST}`,
      `--port=${port}`,
    ],
    isReady: () => isPortOpen(port),
  });
  await start();
  return { url: getLoopbackUrl(port), stop };
}

/** Returns the stories whose id or file path matches `filter`. */
export async function fetchStoryIds(
  storybookUrl: string,
  filter: RegExp,
): Promise<string[]> {
  const response = await fetch(`${storybookUrl}/index.json`).catch(() => {
    throw new Error(`Storybook is not running at ${storybookUrl}`);
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  const { entries }: StoryIndex = await response.json();
  const storyIds = Object.values(entries)
    .filter(({ id, importPath }) => filter.test(id) || filter.test(importPath))
    .map(({ id }) => id);
  if (storyIds.length === 0) {
    throw new Error(`no story matches --filter ${filter.source}`);
  }
  return storyIds;
}
