import { courseRecord } from './support/course';
import { button, expect, test } from './support/test';

const BOOK = courseRecord('chapters', 'ch01').bookId;

for (const [title, ids, action] of [
  ['Word index', 'wordCardIds', 'Print'],
  ['Kanji index', 'kanjiIds', 'Share PDF'],
]) {
  test(`${title} is previewed from the Book page, and ${action} sends all of it to the dialog`, async ({ page }) => {
    await page.addInitScript(() => (window.print = () => (document.body.dataset.printed = 'yes')));
    await page.goto(`/book/${BOOK}`);
    await button(page, new RegExp(`^${title},`)).click();
    await expect(page.getByTestId('table-row').first()).toBeVisible();
    await button(page, action).click();

    const sheet = page.frameLocator('iframe');
    await expect(sheet.locator('html[lang=ja] > body')).toHaveAttribute('data-printed', 'yes');
    await expect(sheet.locator('h1')).toContainText(title);
    const entries = courseRecord('books', BOOK).chapterIds.flatMap((id) => courseRecord('chapters', id)[ids]);
    await expect(sheet.locator('tr:has(td)')).toHaveCount(entries.length);

    await button(page, action).click();
    await expect(page.locator('iframe')).toHaveCount(1);
  });
}

test('an unknown book or index is not found', async ({ page }) => {
  for (const path of ['/print/none/words', `/print/${BOOK}/none`]) {
    await page.goto(path);
    await expect(page.getByText('Page not found')).toBeVisible();
  }
});
