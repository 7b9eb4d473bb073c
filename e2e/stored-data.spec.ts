import { readFileSync } from 'node:fs';

import { HOUR } from '@/domain/time';
import { NOW } from '@/testing/builders';

import { expect, test } from './support/app';

// What version 1.0.0 stored after two places, a station, a file and some choices. Never regenerate it.
const STORED = JSON.parse(readFileSync('e2e/fixtures/stored-v1.json', 'utf8'));

test.use({
  storageState: ({ baseURL }, provide) =>
    provide({ cookies: [], origins: [{ origin: baseURL, localStorage: [], indexedDB: STORED.indexedDB }] }),
});

test('everything stored in format 1 opens', async ({ app, page }) => {
  await page.addInitScript(
    (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
    STORED.localStorage,
  );
  await app.open({ now: NOW + HOUR });
  await expect(app.button('Paradise, CA. Change place')).toBeVisible();
  await expect(page.getByTestId('temperature')).toHaveText('29°');
  await expect(page.getByTestId('alert-banner')).toContainText('Red Flag Warning');
  await expect(app.button(/^Active fire nearby: Quartz/)).toBeVisible();

  await app.goTo('Locations');
  await expect(page.getByTestId('place')).toHaveText([/Kamloops.*\d°/, /Paradise.*\d°/]);
  await app.goTo('Maps');
  await expect(page.getByRole('switch', { name: 'Smoke' })).toBeChecked();
  await app.goTo('My Station');
  await expect(
    page
      .getByText(/Tempest/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();

  expect((await app.storedKeys()).sort()).toEqual(STORED.localStorage.map(({ name }) => name).sort());
});
