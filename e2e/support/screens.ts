import { expect } from './app';
import { connectStation, openCredentialForm } from './station';

const visit =
  (path, landmark) =>
  async ({ page }) => {
    await page.goto(path);
    await expect(landmark(page).first()).toBeVisible();
  };
const text = (words) => (page) => page.getByText(words);

async function mapDrawn({ page }) {
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false', { timeout: 40_000 });
}

/** How to reach every screen, in an order that works, once the sample places have been added. */
export const SCREENS = {
  home: visit('/', text(/daylight|Sunrise/)),
  alerts: visit('/alerts', text('Other alerts')),
  'fire-risk': visit('/fire-risk', text('Score')),
  chart: visit('/chart?metric=wind', (page) => page.getByRole('slider')),
  'air-quality': visit('/air-quality', text(/windows/)),
  layers: visit('/maps', text('Overlays')),
  async radar(app) {
    await app.page.getByRole('radio', { name: 'Radar' }).click();
    await app.button('Show map').click();
    await mapDrawn(app);
  },
  async sheet(app) {
    await app.button('Layers').click();
    await app.page.getByRole('radio', { name: 'Fire' }).click();
    await visit('/maps?feature=sample-incident-0', text('Sample Ridge Fire'))(app);
    await mapDrawn(app);
  },
  records: visit('/maps/records', text('Open a file')),
  locations: visit('/locations', (page) => page.getByTestId('place').getByText('°')),
  async search({ page }) {
    await page.getByRole('textbox', { name: 'Add a place' }).fill('saint george');
    await expect(page.getByText(/Utah/).first()).toBeVisible();
  },
  'no-station': visit('/station', text('Connect station')),
  async credentials(app) {
    await openCredentialForm(app, 'davis');
    await expect(app.page.getByLabel('API secret', { exact: true })).toBeVisible();
  },
  async station(app) {
    await app.page.goto('/station');
    await connectStation(app);
  },
  settings: visit('/settings', text('Temperature')),
  privacy: visit('/settings/privacy', text(/accounts/i)),
  credits: visit('/settings/credits', text(/GeoNames/)),
};
