import path from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/stack/chromium';
import { parseOptions, type Variant } from './screenshots/options';
import {
  fetchStoryIds,
  startStorybook,
  type StorybookServer,
} from './screenshots/storybook';
import { captureStory, openStoryPage } from './screenshots/storyPage';

interface CaptureRun {
  browser: Browser;
  storybookUrl: string;
  storyIds: string[];
  outputDirectory: string;
}

async function captureVariant(
  { browser, storybookUrl, storyIds, outputDirectory }: CaptureRun,
  variant: Variant,
): Promise<void> {
  const { theme, width, language, textScale } = variant;
  let page = await openStoryPage(browser, storybookUrl, variant);
  for (const storyId of storyIds) {
    const fileName = `${storyId}.${theme}-${width}-${language}-x${textScale}.png`;
    const outputPath = path.join(outputDirectory, fileName);
    try {
      await captureStory(page, storyId, outputPath);
      console.log(outputPath);
    } catch (error) {
      console.error(`FAILED ${fileName}: ${(error as Error).message}`);
      process.exitCode = 1;
      await page.close();
      page = await openStoryPage(browser, storybookUrl, variant);
    }
  }
  await page.close();
}

async function main(): Promise<void> {
  const { outputDirectory, filter, storybookUrl, variants } = parseOptions();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const storybook: StorybookServer = storybookUrl
    ? { url: storybookUrl }
    : await startStorybook();
  try {
    const storyIds = await fetchStoryIds(storybook.url, filter);
    const run = {
      browser,
      storybookUrl: storybook.url,
      storyIds,
      outputDirectory,
    };
    for (const variant of variants) {
      await captureVariant(run, variant);
    }
  } finally {
    await browser.close();
    await storybook.stop?.();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
