const waiting = new Set<() => void>();
let isOnScreen = true;

/** Android stops timers while the app is off screen, where there are no taps or frames to wait for anyway. */
export function setOnScreen(onScreen: boolean): void {
  isOnScreen = onScreen;
  if (!onScreen) waiting.forEach((resume) => resume());
}

/** Lets waiting taps and frames run. */
export async function breathe(): Promise<void> {
  if (!isOnScreen) return;
  await new Promise<void>((resolve) => {
    const resume = (): void => {
      waiting.delete(resume);
      resolve();
    };
    waiting.add(resume);
    setTimeout(resume);
  });
}

/** Works through a long list a little at a time, so that the screen keeps answering. */
export async function mapSlices<Item, Result>(
  items: Item[],
  work: (slice: Item[]) => Result | Promise<Result>,
  length = 500,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += length) {
    if (start > 0) await breathe();
    results.push(await work(items.slice(start, start + length)));
  }
  return results;
}
