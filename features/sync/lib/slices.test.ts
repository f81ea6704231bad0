import { mapSlices, setOnScreen } from './slices';

it('finishes its work once the app leaves the screen, though no timer fires', async () => {
  jest.useFakeTimers();
  const work = mapSlices([1, 2, 3], ([item]) => item * 2, 1);
  await Promise.resolve();
  setOnScreen(false);
  expect(await work).toEqual([2, 4, 6]);
});
