/** Lets waiting taps and frames run. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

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
