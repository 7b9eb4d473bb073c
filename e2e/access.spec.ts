import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/app';
import { SCREENS } from './support/screens';

const CONTROLS =
  ['button', 'tab', 'switch', 'radio', 'slider', 'link'].map((role) => `[role=${role}]`).join() + ',input';

/** Controls under 44 points, and text that runs off the side of a page that does not scroll that way. */
function layoutFaults(controls) {
  const shown = (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]');
  const scrollsSideways = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  const small = [...document.querySelectorAll(controls)].filter((node) => {
    const { width, height } = node.getBoundingClientRect();
    return shown(node) && Math.min(width, height) < 43.5;
  });
  const cutOff = [...document.querySelectorAll('[dir=auto]')].filter(
    (node) => shown(node) && node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node),
  );
  return [
    ...small.map((node) => `small: ${node.ariaLabel}`),
    ...cutOff.map((node) => `cut off: ${node.textContent}`),
  ];
}

for (const { width, inverted, textSize } of [
  { width: 390, inverted: false, textSize: '100%' },
  { width: 320, inverted: false, textSize: '200%' },
  { width: 1280, inverted: true, textSize: '100%' },
]) {
  test(`every screen is accessible at ${width} px with ${textSize} text${inverted ? ', inverted' : ''}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    await app.openSamples({ settings: { inverted } });
    for (const [name, reach] of Object.entries(SCREENS)) {
      await reach(app);
      await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(layoutFaults, CONTROLS), name).toEqual([]);
    }
  });
}

test('the keyboard never enters a tab that is out of sight', async ({ app, page }) => {
  await app.openSamples();
  await app.goTo('Settings');
  await expect(app.button('Privacy')).toBeVisible();
  for (let press = 0; press < 25; press++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]') === null)).toBe(
      true,
    );
  }
});
