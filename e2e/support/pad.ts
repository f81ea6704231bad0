import type { Page } from '@playwright/test';

/** Turns a point of the kanji's 0–109 box into one on the screen. */
export async function padPosition(page: Page) {
  const box = (await page.getByTestId('pad').boundingBox())!;
  return ([x, y]: number[]) => ({ x: box.x + (x / 109) * box.width, y: box.y + (y / 109) * box.height });
}

export async function draw(page: Page, strokes: number[][][]) {
  const onScreen = await padPosition(page);
  for (const [start, ...rest] of strokes.map((stroke) => stroke.map(onScreen))) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const { x, y } of rest) await page.mouse.move(x, y);
    await page.mouse.up();
  }
}
