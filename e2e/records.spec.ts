import AxeBuilder from '@axe-core/playwright';

import { aPlace } from '@/testing/builders';
import { aPoint, aSquare, aWildfire, geoJson } from '@/testing/records';

import { expect, test } from './support/app';
import { chooseFile, outcome, sheet } from './support/records';

const FIRES = geoJson([aPoint(aWildfire()), aPoint(aWildfire({ IncidentName: 'Lost' }), [0, 0])]);

test.beforeEach(({ app }) => app.open({ path: '/maps/records', places: [aPlace()] }));

test('a file survives a relaunch, and Home leads to its nearby fire', async ({ app, page }) => {
  await chooseFile(app, 'fires.geojson', FIRES);
  await expect(outcome(page)).toContainText('1 record read into Incidents');
  await expect(outcome(page)).toContainText('1 record skipped (row 2): no usable latitude');
  expect(
    (await new AxeBuilder({ page }).analyze()).violations.filter(({ impact }) =>
      /serious|critical/.test(impact),
    ),
  ).toEqual([]);

  await page.goto('/');
  await app.button('Active fire nearby: Quartz, 12 mi northeast').click();
  await expect(sheet(page)).toContainText('1,250 acres');
  await expect(sheet(page)).toContainText('National Interagency Fire Center');
  await expect(sheet(page)).not.toContainText('Sample');
});

test('a bad file names its cause and leaves the last good one, until that is removed', async ({
  app,
  page,
}) => {
  await chooseFile(app, 'fires.geojson', FIRES);
  await expect(outcome(page)).toContainText('Opened');
  await chooseFile(app, 'cut.geojson', FIRES.slice(0, -20));
  await expect(outcome(page)).toContainText('cut off');
  await expect(page.getByTestId('file-incident')).toContainText('fires.geojson');

  await app.button('Remove fires.geojson').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No files yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No files yet')).toBeVisible();
});

test('a place inside a perimeter is told so', async ({ app, page }) => {
  await chooseFile(app, 'outlines.geojson', geoJson([aSquare(aWildfire(), [-121.6, 39.75])]));
  await app.button('Show the nearest').click();
  await expect(sheet(page)).toContainText('Paradise, CA is inside this area');
});
