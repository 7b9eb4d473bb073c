import AxeBuilder from '@axe-core/playwright';

import { aPlace } from '@/testing/builders';

import { expect, test } from './support/app';
import { sheet } from './support/records';

async function openSheet(app, id) {
  await app.open({ path: `/maps?feature=${id}`, places: [aPlace({ sample: true })] });
  await expect(sheet(app.page)).toBeVisible();
}

for (const [id, ...texts] of [
  ['sample-incident-0', 'Sample Ridge Fire', '10,480 acres', '35%', '12 mi northeast', 'forecast wind'],
  ['sample-hotspot-0', 'Detected', 'High', 'NOAA-21', '86.5 MW'],
  ['sample-smoke-2', 'Heavy smoke', 'is inside this area'],
  ['major-31', 'CAMP', '2018', '153,619 acres', 'not its outline'],
])
  test(`the sheet of ${id}`, async ({ app, page }) => {
    await openSheet(app, id);
    for (const text of [...texts, 'follow your local authorities'])
      await expect(sheet(page)).toContainText(text);
  });

test('a perimeter leads to its incident, and the user steps back', async ({ app, page }) => {
  await openSheet(app, 'sample-perimeter-0');
  await app.button('Show its incident').click();
  await expect(sheet(page)).toContainText('Wildfire • 2 of 2 here');
  await app.button('Previous feature').click();
  await expect(sheet(page)).toContainText('Fire perimeter • 1 of 2 here');
  const { violations } = await new AxeBuilder({ page }).include('[data-testid=feature-sheet]').analyze();
  expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);
});

test('without a share sheet, sharing copies the text', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => (navigator.share = undefined));
  await openSheet(app, 'sample-incident-0');
  await app.button('Share').click();
  await expect(sheet(page)).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^SAMPLE.*Contained: 35%/s);
});

const WAYS_OUT = {
  'its button': (page) => sheet(page).getByRole('button', { name: 'Close' }).click(),
  Escape: (page) => page.keyboard.press('Escape'),
  async 'a drag'(page) {
    const { x, y } = await page.getByTestId('sheet-handle').boundingBox();
    await page.mouse.move(x + 150, y + 8);
    await page.mouse.down();
    await page.mouse.move(x + 150, y + 140, { steps: 5 });
    await page.mouse.up();
  },
};

for (const [way, close] of Object.entries(WAYS_OUT))
  test(`the sheet closes by ${way}`, async ({ app, page }) => {
    await openSheet(app, 'sample-incident-0');
    await close(page);
    await expect(sheet(page)).toHaveCount(0);
  });

test("the browser's Back closes the sheet and stays on the map", async ({ app, page }) => {
  await app.openSamples();
  await app.goTo('Maps');
  await app.button('Show map').click();
  await app.button('Features in view').click();
  await page.getByTestId('feature-list').getByRole('button').first().click();
  await expect(sheet(page)).toBeVisible();

  const browser = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByTestId('map')).toBeVisible();
});
