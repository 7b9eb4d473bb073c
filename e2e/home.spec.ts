import { aPlace } from '@/testing/builders';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';

test('acceptance 2: US alert ranking', async ({ app, page }) => {
  const minor = nwsAlert({ id: 'urn:smoke', event: 'Dense Smoke Advisory', severity: 'Minor' });
  app.answer(nwsMock({ alerts: [minor, nwsAlert()] }));
  await app.open({ places: [aPlace()] });

  const banner = page.getByTestId('alert-banner');
  await expect(banner).toContainText('Red Flag Warning');
  await expect(banner).toContainText('Severe • Until 7 PM • 1 more alert');
  await banner.click();

  await expect(page.getByRole('heading', { name: 'Red Flag Warning' })).toBeVisible();
  await expect(page.getByText('Gusty northeast wind with very low humidity.')).toBeVisible();
  await page.getByTestId('other-alerts').getByRole('button', { name: 'Dense Smoke Advisory' }).click();
  await expect(page.getByRole('heading', { name: 'Dense Smoke Advisory' })).toBeVisible();
  await expect(page.getByTestId('other-alerts')).toContainText('Red Flag Warning');
});
