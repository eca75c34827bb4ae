import type { Page } from '@playwright/test';

type Point = readonly [x: number, y: number];

/** Moves one finger or several, each from a point to a point, a step a frame. */
export async function swipe(
  page: Page,
  fingers: readonly [from: Point, to: Point][],
  steps = 12,
): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= steps; step++) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from[0] + ((to[0] - from[0]) * step) / steps,
      y: from[1] + ((to[1] - from[1]) * step) / steps,
    }));
    await browser.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  // Coming to rest first starts no fling, which would swallow the next tap.
  await page.waitForTimeout(150);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await browser.detach();
}

/** Gestures from the middle of the fermentation chart. */
export async function onChart(
  page: Page,
  gesture: 'pinch' | 'drag' | 'scroll',
  steps?: number,
): Promise<void> {
  const box = await page.getByRole('img', { name: /^Fermentation chart/ }).boundingBox();
  if (!box) throw new Error('There is no chart on the screen.');
  const at = (across: number, down = 0): Point => [
    box.x + box.width / 2 + across,
    box.y + box.height / 2 + down,
  ];
  const fingers: Record<typeof gesture, [Point, Point][]> = {
    pinch: [
      [at(-20), at(-120)],
      [at(20), at(120)],
    ],
    drag: [[at(100), at(-100)]],
    scroll: [[at(0), at(0, -200)]],
  };
  await swipe(page, fingers[gesture], steps);
}
