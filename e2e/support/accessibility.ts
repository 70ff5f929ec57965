import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails when axe-core finds a serious or critical violation on `page`. */
export async function expectNoSeriousViolations(page: Page): Promise<void> {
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
  // Unlike a script element, evaluate is exempt from the Content-Security-Policy.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');

  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(descriptions, `axe violations on ${page.url()}`).toEqual([]);
}
