import type { EventEmitter } from 'node:events';
import type { Browser, Page } from '@playwright/test';
import type { Variant } from './options';

const HEIGHT_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };
const TIMEOUT_MS = 90_000;
const QUIET_PERIOD_MS = 400;
const SETTLE_TIMEOUT_MS = 6_000;

interface StorybookWindow {
  __STORYBOOK_ADDONS_CHANNEL__: EventEmitter;
  __STORYBOOK_PREVIEW__: { ready(): Promise<void> };
}

/** Opens Storybook's story frame with no story selected. */
export async function openStoryPage(
  browser: Browser,
  storybookUrl: string,
  { theme, width, language, textScale }: Variant,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: Number(width), height: HEIGHT_BY_WIDTH[width] },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Helsinki',
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  // Without its sockets, the page is not reloaded when a source file changes.
  await page.routeWebSocket(/./, () => {});
  await page.goto(`${storybookUrl}/iframe.html`);
  await throwPageErrors(page);
  await page.waitForFunction(() => '__STORYBOOK_PREVIEW__' in window);
  await page.evaluate(
    async globals => {
      const storybook = window as unknown as StorybookWindow;
      await storybook.__STORYBOOK_PREVIEW__.ready();
      storybook.__STORYBOOK_ADDONS_CHANNEL__.emit('updateGlobals', { globals });
    },
    { theme, language, textScale },
  );
  return page;
}

async function throwPageErrors(page: Page): Promise<void> {
  const errors = await page.pageErrors();
  if (errors.length > 0) {
    throw new Error(errors.map(error => error.message).join('\n'));
  }
}

function renderStory(page: Page, storyId: string): Promise<unknown> {
  return page.evaluate(
    ([id, timeoutMs]) =>
      new Promise((resolve, reject) => {
        const channel = (window as unknown as StorybookWindow)
          .__STORYBOOK_ADDONS_CHANNEL__;
        channel.once('storyRendered', resolve);
        for (const event of [
          'storyMissing',
          'storyErrored',
          'storyThrewException',
        ]) {
          // Storybook fills its error display after it emits the event.
          channel.once(event, () =>
            queueMicrotask(() =>
              reject(document.getElementById('error-message')?.textContent),
            ),
          );
        }
        setTimeout(reject, timeoutMs, `not rendered after ${timeoutMs} ms`);
        channel.emit('setCurrentStory', { storyId: id, viewMode: 'story' });
      }),
    [storyId, TIMEOUT_MS] as const,
  );
}

/** Sheets and dialogs animate inline styles, so a quiet DOM means they are done. */
function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let previousHtml;
      while (
        previousHtml !== document.body.innerHTML &&
        performance.now() < deadline
      ) {
        previousHtml = document.body.innerHTML;
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
        await new Promise(requestAnimationFrame);
      }
      await document.fonts.ready;
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

async function waitForMaps(page: Page): Promise<void> {
  const maps = page.locator('iframe[name=map]:visible');
  if ((await maps.count()) > 0) {
    const busyMaps = maps.and(page.locator('[aria-busy=true]'));
    await busyMaps.first().waitFor({ state: 'detached' });
    await waitUntilSettled(page);
  }
}

/** Rejects if the story fails to render or the page reports an uncaught error. */
export async function captureStory(
  page: Page,
  storyId: string,
  outputPath: string,
): Promise<void> {
  await renderStory(page, storyId);
  await waitUntilSettled(page);
  await waitForMaps(page);
  await page.screenshot({ path: outputPath });
  await throwPageErrors(page);
  const errorMessage = page.locator('#error-message');
  if (await errorMessage.isVisible()) {
    throw new Error(await errorMessage.innerText());
  }
}
