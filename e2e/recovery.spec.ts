import { button, expect, tab, test } from './support/test';

test('an unknown route or id gives a clear page with a way back', async ({ page }) => {
  for (const path of [
    '/nowhere',
    '/book/book3',
    '/book/constructor',
    '/chapter/ch99',
    '/chapter/constructor',
    '/write/zz',
  ]) {
    await page.goto(path);
    await expect(page.getByText('Page not found')).toBeVisible();
  }
  await button(page, 'Go to the Library').click();
  await expect(page.getByTestId('due-count')).toHaveText('0');
});

test('a course that will not install says so, and installs on the next try', async ({ page }) => {
  await page.context().route('**/content*.db', (route) => route.fulfill({ status: 500 }));
  await page.goto('/');
  await expect(page.getByText('The course could not be installed')).toBeVisible();
  await page.context().unroute('**/content*.db');
  await button(page, 'Back to the Library').click();
  await expect(page.getByTestId('due-count')).toHaveText('0');
});

test('a second tab is told about the first', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('due-count')).toBeVisible();
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Back to the Library').click();
  await expect(second.getByTestId('due-count')).toBeVisible();
});

test('a screen that throws gives way to a message, and the Library still opens', async ({ page }) => {
  await page.addInitScript(() => {
    const { parse } = JSON;
    JSON.parse = (text, ...rest) => {
      if (String(text).includes('exampleAudio')) throw new Error('A card is damaged.');
      return parse(text, ...rest);
    };
  });
  await page.goto('/chapter/ch01');
  await tab(page, 'Words').click();
  await expect(page.getByText('A card is damaged.')).toBeVisible();
  await button(page, 'Back to the Library').click();
  await expect(button(page, /^Book I,/)).toBeVisible();
});
