import { courseRecord } from './support/course';
import { button, expect, tab, test } from './support/test';

const TABLES = ['conjugation', 'grammar-index', 'counters', 'keigo', 'verb-pairs', 'kana', 'radicals'];

test('each of the seven tables opens from the dock, fits a small phone and scrolls to its end', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await tab(page, 'Appendix').click();
  for (const id of TABLES) {
    const { title, hasTabs } = courseRecord('appendix', id);
    const [lastCell] = courseRecord('appendix_sections', id)
      .sections.at(hasTabs ? 0 : -1)
      .rows.at(-1);
    await button(page, new RegExp(`^${title},`)).click();
    const table = page.getByTestId('table');
    await expect(async () => {
      await table.evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(page.getByTestId('table-row').last()).toContainText(lastCell.text.split('・')[0], { timeout: 100 });
    }).toPass({ intervals: [50], timeout: 30_000 });
    expect(await table.evaluate((list) => list.scrollWidth - list.clientWidth)).toBe(0);
    await button(page, 'Back').click();
  }
});

test('the grammar index names the chapter of a taught pattern, and draws only the rows in reach', async ({ page }) => {
  const { rows } = courseRecord('appendix_sections', 'grammar-index').sections.find(({ title }) => title === 'N3');
  await page.goto('/table/grammar-index');
  await tab(page, 'N3').click();
  await expect(page.getByTestId('table-row').first()).toContainText(/Chapter \d+ · /);
  expect(await page.getByTestId('table-row').count()).toBeLessThan(rows.length / 2);
});

test('an unknown table is not found', async ({ page }) => {
  await page.goto('/table/constructor');
  await expect(page.getByText('Page not found')).toBeVisible();
});
