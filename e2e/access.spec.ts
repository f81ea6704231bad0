import { AxeBuilder } from '@axe-core/playwright';

import { strokesOf } from './support/course';
import { draw } from './support/pad';
import { button, expect, tab, test } from './support/test';

/** Controls under 44 points. Words in a running sentence are links, and as wide as they are. */
const smallTargets = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('button, input, textarea, [role=button], [role=tab], [role=switch]')]
      .filter((node) => node.checkVisibility() && Math.min(node.offsetWidth, node.offsetHeight) < 44)
      .map((node) => node.ariaLabel),
  );

async function scan(page, name) {
  // Slides and fades would be caught halfway.
  await page.waitForTimeout(500);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(serious, name).toEqual([]);
  expect.soft(await smallTargets(page), name).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen has labels, contrast and thumb-sized targets on a small phone: ${colorScheme}`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 360, height: 640 });
    const visit = async (control) => {
      const name = await control.getAttribute('aria-label');
      await control.click();
      await scan(page, name);
    };
    const back = () => button(page, 'Back').click();

    await page.goto('/');
    await button(page, 'Settings').waitFor();
    await scan(page, 'Library');
    await visit(button(page, /^Book I,/));
    await visit(button(page, /^Kanji index/));
    await back();
    await visit(button(page, /^1\. /));
    await visit(tab(page, 'Words'));
    await visit(button(page, /^遅れる/));
    await button(page, 'Add to review').click();
    await visit(button(page, /^Kanji 遅/));
    await button(page, 'Close').click();
    for (const part of ['Text', 'Grammar', 'Workbook']) await visit(tab(page, part));
    await page.getByLabel('Your answer').fill('答え');
    await visit(button(page, 'Check'));
    await visit(tab(page, 'Kanji'));
    await visit(button(page, /^記,/));
    await draw(page, strokesOf('記').slice(1));
    await visit(button(page, 'Check'));
    for (let level = 0; level < 3; level++) await back();
    await visit(button(page, /^Missed kanji/));
    await back();
    await visit(button(page, 'Settings'));
    await visit(page.getByRole('switch', { name: 'AI tutor' }));
    await visit(button(page, 'Reset progress'));
    await button(page, 'Cancel').click();
    await visit(button(page, 'Credits and licences'));
    await back();
    await back();
    await visit(tab(page, 'Review'));
    await visit(button(page, 'Show answer'));
    await visit(tab(page, 'Dictionary'));
    await page.getByRole('textbox', { name: 'Search' }).fill('neko');
    await scan(page, 'Results');
    await visit(tab(page, 'Appendix'));
    await visit(button(page, /^Counters/));
  });
}
