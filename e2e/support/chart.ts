import { expect } from '@playwright/test';

/** The middle of an hour's column on the open chart. */
export async function hourPoint(page, index) {
  await expect(page.getByTestId('chart-dot')).toBeAttached();
  const count = Number(await page.getByRole('slider').getAttribute('aria-valuemax')) + 1;
  const { x, y, width, height } = await page.getByTestId('chart-plot').boundingBox();
  return { x: x + ((index + 0.5) * width) / count, y: y + height / 2 };
}

export async function dragHours(page, from, to) {
  const [start, end] = [await hourPoint(page, from), await hourPoint(page, to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
}

/** A real touch, so that the browser decides between scrolling and the page's gesture. */
export async function swipe(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  for (let step = 1; step <= 12; step++) {
    const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / 12;
    await touch('touchMove', { x: along('x'), y: along('y') });
  }
  await touch('touchEnd');
}
