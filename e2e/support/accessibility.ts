import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A transition in progress would distort the measured contrast.
  await expect
    .poll(() =>
      page.evaluate(() =>
        document
          .getAnimations()
          .some(animation => animation instanceof CSSTransition),
      ),
    )
    .toBe(false);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Runs axe-core on the console's current page, in light and in dark. */
export async function expectNoSeriousViolations(page: Page): Promise<void> {
  // Unlike a script element, evaluate is exempt from the Content-Security-Policy.
  await page.evaluate(axe.source);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute(
      'data-mantine-color-scheme',
      colorScheme,
    );
    expect(
      await listSeriousViolations(page),
      `axe violations on ${page.url()} in the ${colorScheme} scheme`,
    ).toEqual([]);
  }
}
