// Pictures every screen into dist/screenshots, and the README's picture into docs/. Needs the web build.
import { mkdirSync, readFileSync } from 'node:fs';

import { withApp } from '@/bench/browser';
import { SCREENS } from '../support/screens';

const FOLDER = 'dist/screenshots';
const IN_README = ['home', 'fire-risk', 'sheet', 'station'];
const LOOKS = [
  { name: 'phone', width: 390 },
  { name: 'phone-inverted', width: 390, inverted: true },
  { name: 'small', width: 320 },
  { name: 'large-text', width: 390, textSize: '200%' },
  { name: 'desktop', width: 1280 },
  { name: 'desktop-inverted', width: 1280, inverted: true },
];

async function picture({ name, width, inverted = false, textSize = '100%' }) {
  await withApp(
    async ({ app, page }) => {
      await app.openSamples({ settings: { inverted } });
      for (const [screen, reach] of Object.entries(SCREENS)) {
        await reach(app);
        await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
        await page.waitForTimeout(500);
        await page.screenshot({ path: `${FOLDER}/${name}-${screen}.png` });
      }
    },
    { viewport: { width, height: 844 } },
  );
}

const readmePicture = () =>
  withApp(async ({ page }) => {
    const images = IN_README.map((screen) => readFileSync(`${FOLDER}/phone-${screen}.png`, 'base64'));
    await page.setContent(
      `<body style="margin:0;padding:20px;gap:20px;display:inline-flex;background:#383838">
        ${images.map((image) => `<img src="data:image/png;base64,${image}">`).join('')}`,
    );
    await page.locator('body').screenshot({ path: 'docs/screens.png' });
  });

async function main() {
  const wanted = process.argv.slice(2);
  mkdirSync(FOLDER, { recursive: true });
  for (const look of LOOKS) if (wanted.length === 0 || wanted.includes(look.name)) await picture(look);
  await readmePicture();
}

void main();
