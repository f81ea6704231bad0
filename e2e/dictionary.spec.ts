import { button, expect, tab, test } from './support/test';

const searchBox = (page) => page.getByRole('textbox', { name: 'Search' });

test('check 12: 猫 is in the full dictionary, and "This book" shows only cards', async ({ page }) => {
  await page.goto('/dictionary');
  await tab(page, 'Full dictionary').click();
  await searchBox(page).fill('猫');
  await expect(page.getByTestId('entry-hit').first()).toHaveAccessibleName(/^猫, ねこ, cat/);
  await page.getByTestId('entry-hit').first().click();
  await expect(page.getByTestId('lookup')).toContainText('cat');
  await button(page, 'Close').click();

  await tab(page, 'This book').click();
  await expect(page.getByTestId('entry-hit')).toHaveCount(0);
  await searchBox(page).fill('okuretara');
  await page.getByTestId('card-hit').first().click();
  await expect(button(page, 'Add to review')).toBeVisible();
  await expect(page.getByTestId('lookup').getByRole('heading')).toHaveText('遅れる');
});

test('an empty narrow scope offers the full one', async ({ page }) => {
  await page.goto('/dictionary');
  await tab(page, 'All cards').click();
  await searchBox(page).fill('giraffe');
  await button(page, 'Search the full dictionary').click();
  await expect(page.getByTestId('entry-hit').first()).toContainText('giraffe');
});

test('odd characters are just text, a long query is refused, and the last query wins', async ({ page }) => {
  await page.goto('/dictionary');
  await searchBox(page).fill(`"%_'😀`);
  await expect(page.getByText('No matches')).toBeVisible();
  await searchBox(page).fill('a'.repeat(101));
  await expect(page.getByText('up to 100 characters')).toBeVisible();
  await button(page, 'Clear the search').click();
  await searchBox(page).pressSequentially('shinbun');
  await expect(page.getByTestId('entry-hit').first()).toHaveAccessibleName(/^新聞,/);
});
