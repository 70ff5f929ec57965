import { test as baseTest, expect, type Page } from '@playwright/test';
import { buildJob, buildPlace, buildStop } from '../../testing/builders';
import { buildCityJob, recordVisits } from '../../testing/cityJob';
import { buildMapScene, MapPage } from '../support/MapPage';

const test = baseTest.extend<{ mapPage: MapPage }>({
  mapPage: ({ page }, provideFixture) => provideFixture(new MapPage(page)),
});
test.use({ viewport: { width: 390, height: 844 } });

function listPinRects(page: Page) {
  return page
    .getByRole('button')
    .evaluateAll(pins => pins.map(pin => pin.getBoundingClientRect()));
}

async function countOverlappingPins(page: Page) {
  const rects = await listPinRects(page);
  return rects.filter(a =>
    rects.some(
      b =>
        a !== b &&
        a.left < b.right &&
        b.left < a.right &&
        a.top < b.bottom &&
        b.top < a.bottom,
    ),
  ).length;
}

test('loads its tiles and fonts from file:// without an error', async ({
  mapPage,
  page,
}) => {
  const errors: string[] = [];
  const loadedUrls: string[] = [];
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  page.on('requestfinished', request => loadedUrls.push(request.url()));

  await mapPage.openScene(buildMapScene([buildCityJob()]));

  expect(errors).toEqual([]);
  expect(loadedUrls).toContainEqual(expect.stringMatching(/^file:.*tiles\//));
  expect(loadedUrls).toContainEqual(expect.stringMatching(/^file:.*woff2$/));
});

test('fits every pin between the insets and the edges', async ({
  mapPage,
  page,
}) => {
  await mapPage.openScene(buildMapScene([buildCityJob()]));

  const visibleRects = (await listPinRects(page)).filter(
    ({ left, right, top, bottom }) =>
      left >= 0 && right <= 390 && top >= 100 && bottom <= 844 - 340,
  );
  expect(visibleRects).toHaveLength(6);
});

test('reports the pressed pin', async ({ mapPage, page }) => {
  const job = buildCityJob();
  await mapPage.openScene(buildMapScene([job]));

  await page.getByRole('button', { name: /^3, Esplanade Books/ }).click();

  expect(await mapPage.listEvents('pinPress')).toMatchObject([
    { routeId: job.id, pinId: job.stops[2].id },
  ]);
});

test('reports a tap just beside a dot', async ({ mapPage, page }) => {
  const job = recordVisits(buildCityJob(), ['done']);
  await mapPage.openScene(buildMapScene([job]));
  const dot = await page.getByLabel('1, Northwind Pharmacy').boundingBox();

  await page.mouse.click(dot!.x + dot!.width / 2, dot!.y - 8);

  expect(await mapPage.listEvents('pinPress')).toMatchObject([
    { pinId: job.stops[0].id },
  ]);
});

test('expands a dot to a chip on zoom', async ({ mapPage, page }) => {
  const job = buildJob({ stopCount: 200 });
  await mapPage.openScene(buildMapScene([job]));
  const chipText = page.getByLabel(/^1, Stop 1,/).getByText('est.');
  await expect(chipText).toBeHidden();

  await mapPage.sendCommand({ type: 'setCenter', center: job.stops[0].place });

  await expect(chipText).toBeVisible();
});

test('updates a pin without loading again', async ({ mapPage, page }) => {
  const job = buildCityJob();
  await mapPage.openScene(buildMapScene([job]));

  await mapPage.updateScene(buildMapScene([recordVisits(job, ['done'])]));

  await expect(page.getByLabel('1, Northwind Pharmacy, done')).toBeVisible();
  expect(await mapPage.listEvents('ready')).toHaveLength(1);
});

test('overlaps no pins in a route of 200 stops', async ({ mapPage, page }) => {
  await mapPage.openScene(buildMapScene([buildJob({ stopCount: 200 })]));

  expect(await page.getByRole('button').count()).toBeGreaterThan(20);
  expect(await countOverlappingPins(page)).toBe(0);
});

test('separates 50 stops at one coordinate', async ({ mapPage, page }) => {
  const stops = Array.from({ length: 50 }, () => buildStop());

  await mapPage.openScene(buildMapScene([buildJob({ stops })]));

  await expect(page.getByRole('button')).toHaveCount(50);
  expect(await countOverlappingPins(page)).toBe(0);
});

for (const stopCount of [0, 1, 5]) {
  test(`shows the surrounding streets for ${stopCount} stops at the start`, async ({
    mapPage,
    page,
  }) => {
    const stops = Array.from({ length: stopCount }, () => buildStop());
    const job = buildJob({ stops });
    await mapPage.openScene(buildMapScene([job]));

    // 0.001° of longitude is 55 m here, and 93 px at zoom 16.
    const position = { lat: job.start.lat, lng: job.start.lng + 0.001 };
    await mapPage.sendCommand({ type: 'setPosition', position });

    const box = await page.getByLabel('Your position').boundingBox();
    expect(box!.x + box!.width / 2).toBe(195 + 93);
  });
}

test('treats markup in a stop name as text', async ({ mapPage, page }) => {
  const label = '</script><img src=x> =1+1 김';
  const stops = [buildStop({ place: buildPlace({ label }) })];

  await mapPage.openScene(buildMapScene([buildJob({ stops })]));

  await expect(page.getByRole('button', { name: label })).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('reports the centre of the picker after it moves', async ({ mapPage }) => {
  const insets = { top: 0, bottom: 0 };
  await mapPage.openScene(buildMapScene([], { mode: 'picker', insets }));
  const center = { lat: 60.168, lng: 24.95 };

  await mapPage.sendCommand({ type: 'setCenter', center });

  await expect
    .poll(async () => (await mapPage.listEvents('centerChange')).at(-1))
    .toMatchObject({ center });
});

test('explains a route outside the bundled region', async ({
  mapPage,
  page,
}) => {
  const start = buildPlace({ lat: -33.87, lng: 151.21 });

  await mapPage.openScene(buildMapScene([buildJob({ start })]));

  await expect(page.getByText('No street map for this area')).toBeVisible();
});
