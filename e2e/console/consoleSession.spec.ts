import { expect, test } from '../support/fixtures';

test("the API serves the console to the company's admin", async ({
  consolePage,
}) => {
  await expect(
    consolePage.getByText('Nordic Facilities').first(),
  ).toBeVisible();
});
