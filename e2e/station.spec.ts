import AxeBuilder from '@axe-core/playwright';

import { aPlace } from '@/testing/builders';
import { nwsMock } from '@/testing/nwsMock';
import { aSite, PROVIDERS, SECRET_MARK, stationMock } from '@/testing/stationMocks';

import { expect, test } from './support/app';
import { connectStation, keyField, openCredentialForm, submitKeys } from './support/station';

async function openWith(app, mock) {
  app.answer(nwsMock(), mock);
  await app.open({ places: [aPlace()] });
  return mock;
}

async function expectBlendedOnHome(app, page) {
  await expect(page.getByTestId('station-status')).toHaveText('OK');
  await expect(page.getByTestId('station-readings')).toContainText('Temperature95°Forecast');
  await app.goTo('Forecast');
  await expect(page.getByTestId('temperature')).toHaveText('95°');
  await expect(page.getByTestId('current')).toContainText('Station');
}

async function expectPrompts(app, page) {
  await expect(page.getByTestId('station-status')).toHaveText('Credentials needed');
  await expect(page.getByTestId('station-summary')).toContainText('Re-enter credentials');
  await app.goTo('Forecast');
  await expect(page.getByTestId('station-prompt')).toContainText('refused the credentials');
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

test('acceptance 9: Station connect and blend', async ({ app, page }) => {
  await app.openSamples();
  await connectStation(app);
  await expect(page.getByTestId('station-fire')).toContainText('ExtremeModelled estimate');
  await expectBlendedOnHome(app, page);

  await app.goTo('My Station');
  await page.getByRole('radio', { name: 'Refuse (401)' }).click();
  await expectPrompts(app, page);
  expect(app.requests).toEqual([]);
});

for (const [provider, { name, host }] of Object.entries(PROVIDERS)) {
  test(`acceptance 9: Station connect and blend, ${name}`, async ({ app, page }) => {
    const mock = await openWith(app, stationMock(provider));
    await connectStation(app, mock);
    await expectBlendedOnHome(app, page);

    mock.revoked = true;
    await app.goTo('My Station');
    await app.button('Check the station now').click();
    await expectPrompts(app, page);

    mock.revoked = false;
    await page.getByTestId('station-prompt').getByRole('button').click();
    await submitKeys(app, mock.keys);
    await expect(page.getByTestId('station-status')).toBeVisible();
    await expect(page.getByTestId('station-status')).toHaveText('OK');

    const leftInPage = await page.evaluate(() => [
      { ...localStorage },
      { ...sessionStorage },
      document.cookie,
      location.href,
      history.state,
      document.documentElement.outerHTML,
      [...document.querySelectorAll('input')].map((input) => input.value),
    ]);
    const sentElsewhere = app.requests.filter(({ url }) => new URL(url).host !== host);
    expect(JSON.stringify([leftInPage, sentElsewhere, app.logs])).not.toContain(SECRET_MARK);
  });
}

test('the form masks keys, names what failed, and keeps what was typed', async ({ app, page }) => {
  const mock = await openWith(app, stationMock('ambient'));
  await openCredentialForm(app, 'ambient');
  await expect(page.getByText(/stay in memory until this page closes/)).toBeVisible();
  await app.button('Test and connect').click();
  await expect(page.getByText('Fill this in.')).toHaveCount(2);

  await submitKeys(app, { ...mock.keys, applicationKey: 'mistyped' });
  await expect(page.getByText('Ambient Weather refused this application key.')).toBeVisible();
  expect(await app.storedKeys()).not.toContain('station');
  expect(await page.content()).not.toContain(SECRET_MARK);
  await expect(keyField(app, 'apiKey')).toHaveAttribute('type', 'password');
  await app.button('Show API key').click();
  await expect(keyField(app, 'apiKey')).not.toHaveAttribute('type', 'password');
  await expectAccessible(page);

  await app.button('Back').click();
  await app.button('Cancel').click();
  await expect(keyField(app, 'apiKey')).toHaveValue(mock.keys.apiKey);
  await keyField(app, 'applicationKey').fill(` ${mock.keys.applicationKey} `);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('station-status')).toHaveText('OK');
});

test('leaving a filled form asks first', async ({ app, page }) => {
  await openWith(app, stationMock('tempest'));
  await openCredentialForm(app, 'tempest');
  await keyField(app, 'token').fill('half a tok');
  await app.button('Back').click();
  await app.button('Leave').click();
  await expect(app.button('Netatmo, Beta')).toBeVisible();
  await expect(app.button('Sample station')).toHaveCount(0);
  await expectAccessible(page);
});

test('several stations give a choice, and one with no location asks for it', async ({ app, page }) => {
  const sites = [aSite(), aSite({ id: 2, name: 'Cabin', lat: undefined })];
  const mock = await openWith(app, stationMock('ambient', sites));
  await openCredentialForm(app, 'ambient');
  await submitKeys(app, mock.keys);
  await app.button('Cabin').click();

  await page.getByLabel('Latitude and longitude').fill('40.5');
  await app.button('Use these coordinates').click();
  await expect(page.getByText('Enter a latitude and a longitude.')).toBeVisible();
  expect(await app.storedKeys()).not.toContain('station');
  await page.getByLabel('Latitude and longitude').fill('40 N 121.6219 W');
  await app.button('Use these coordinates').click();

  await expect(page.getByTestId('station-blend')).toContainText(
    'Not blended into Paradise, CA: the station is 17 mi away, and must be within 6.2 mi.',
  );
});

test('the blend can be switched off, and disconnecting asks first', async ({ app, page }) => {
  await connectStation(app, await openWith(app, stationMock('tempest')));
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Blend into forecast' }).click();
  await expect(page.getByTestId('station-blend')).toContainText('the switch is off');
  await app.goTo('Forecast');
  await expect(page.getByTestId('temperature')).toHaveText('86°');

  await app.goTo('My Station');
  await app.button('Disconnect').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(app.button('Connect station')).toBeVisible();
  expect(await app.storedKeys()).not.toContain('station');
});

test('after a reload the browser has forgotten the keys, and asks for them', async ({ app, page }) => {
  await connectStation(app, await openWith(app, stationMock('davis')));
  await page.reload();
  await expect(page.getByTestId('station-status')).toHaveText('Credentials needed');
  await expect(page.getByTestId('station-summary')).toContainText('kept only until the page closed');
});
