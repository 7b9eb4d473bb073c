import { aPlace } from '@/testing/builders';
import { nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';

// 1:30 PM on a day and at a place where the sun sets at 7:30 PM.
const now = Date.parse('2026-09-06T20:30:00Z');

test.use({ hasTouch: true });

test.beforeEach(async ({ app, page }) => {
  app.answer(nwsMock({ now }));
  await app.open({ now, places: [aPlace({ lon: -121.76 })] });
  await expect(page.getByTestId('day')).toHaveCount(7);
  await page.getByTestId('sun-marker').waitFor();
  await page.getByTestId('sun').scrollIntoViewIfNeeded();
});

test('acceptance 6: Sun arc', async ({ page }) => {
  const [sun, marker] = [page.getByTestId('sun'), page.getByTestId('sun-marker')];
  await expect(sun).toContainText('Sunset 7:30 PM');
  const arc = await sun.getByRole('slider').boundingBox();
  const minutes = Number(await sun.getByRole('slider').getAttribute('aria-valuemax'));
  const rest = await marker.boundingBox();
  const fivePm = arc.x + rest.width / 2 + (arc.width - rest.width) * (1 - 150 / minutes);

  await marker.hover();
  await page.mouse.down();
  await page.mouse.move(fivePm, rest.y + 25, { steps: 12 });
  await expect(sun).toContainText('5:00 PM2 h 30 min of daylight left');

  await page.mouse.up();
  await expect(sun).toContainText('Now');
  await expect.poll(async () => Math.abs((await marker.boundingBox()).x - rest.x)).toBeLessThan(2);
});

test('the keyboard moves the sun', async ({ page }) => {
  const slider = page.getByTestId('sun').getByRole('slider');
  await slider.press('End');
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', '7:00 PM, 30 min of daylight left');
  await slider.press('Escape');
  await expect(slider).toHaveAttribute('aria-valuetext', /^Now/);
});

test('a finger moves the sun sideways, and scrolls the page up and down', async ({ page }) => {
  const sun = page.getByTestId('sun');
  const { x, y } = await sun.getByRole('slider').boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function swipe(right, down) {
    await touch('touchStart', { x: x + 150, y: y + 10 });
    for (let step = 1; step <= 8; step++)
      await touch('touchMove', { x: x + 150 + right * step, y: y + 10 + down * step });
  }

  await swipe(10, 0);
  await expect(sun).not.toContainText('Now');
  await touch('touchEnd');
  await swipe(0, 10);
  await expect.poll(async () => (await sun.getByRole('slider').boundingBox()).y).toBeGreaterThan(y + 30);
  await expect(sun).toContainText('Now');
});
