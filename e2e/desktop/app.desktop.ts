import station from '@/locales/en/station.json';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';
import { aSite, SECRET_MARK, stationMock } from '@/testing/stationMocks';

import { expect, test } from './support/desktop';

async function openCredentialForm(desktop) {
  await desktop.click('My Station');
  await desktop.click(station.connect);
  await desktop.click(station.provider.tempest);
}

test('shows a forecast, and still has it after a restart with no network', async ({ desktop }) => {
  const now = Date.now();
  desktop.answer(nwsMock({ now, alerts: [nwsAlert({}, now)] }));
  await desktop.open();
  await desktop.click('Locations');
  await desktop.fill('Add a place', 'paradise ca');
  await desktop.click('Paradise, California');
  await desktop.see(/Red Flag Warning[^]*86°[^]*Critical/);
  await desktop.close();

  desktop.answer();
  await desktop.open();
  await desktop.see(/86°/);
  await desktop.see(/Last updated/);
});

test('keeps a station secret in the keyring, and nowhere else, across a restart', async ({
  desktop,
  computer,
}) => {
  const account = stationMock('tempest', [aSite({ time: Date.now() })]);
  desktop.answer(account);
  await computer.startKeyring();
  await desktop.open();
  await openCredentialForm(desktop);
  await desktop.see(/Kept in this computer's keyring/);
  await desktop.fill(station.field.token, account.keys.token);
  await desktop.click(station.test);
  await desktop.see(/95°/);
  await desktop.close();

  await computer.startKeyring();
  expect(computer.keyringContents()).toContain(SECRET_MARK);
  expect(computer.filesContaining('Back yard')).not.toEqual([]);
  expect(computer.filesContaining(SECRET_MARK)).toEqual([]);

  account.sites = [aSite({ time: Date.now(), tempC: 40 })];
  await desktop.open();
  await desktop.click('My Station');
  await desktop.click(station.refresh);
  await desktop.see(/104°/);
  expect(desktop.output).toBe('');
});

test('with no keyring, the form says that secrets stay in memory', async ({ desktop }) => {
  await desktop.open();
  await openCredentialForm(desktop);
  await desktop.see(/This computer has no keyring/);
});

test('draws the map', async ({ desktop }) => {
  await desktop.open();
  await desktop.click('Try sample places');
  await desktop.see(/Red Flag Warning/);
  await desktop.click('Maps');
  await desktop.click('Show map');
  const isBusy = () => document.querySelector('[data-testid=map]')?.getAttribute('aria-busy');
  await expect.poll(() => desktop.evaluate(isBusy), { timeout: 60_000 }).toBe('false');
});
