import station from '@/locales/en/station.json';

import { expect } from './app';

export const keyField = (app, field) => app.page.getByLabel(station.field[field], { exact: true });

export async function openCredentialForm(app, provider) {
  await app.goTo('My Station');
  await app.button(/^(Connect|Replace) station$/).click();
  await app.button(station.provider[provider]).click();
}

export async function submitKeys(app, keys) {
  for (const [field, value] of Object.entries(keys)) await keyField(app, field).fill(value);
  await app.button(station.test).click();
}

/** Connects through the screens, and ends on My Station. `mock` is a `stationMock` that `app.answer` has. */
export async function connectStation(app, { provider, keys } = { provider: 'sample', keys: {} }) {
  await openCredentialForm(app, provider);
  await submitKeys(app, keys);
  await expect(app.page.getByTestId('station-status')).toBeVisible();
  await expect(app.page).toHaveURL('/station');
}
