import { button, expect, test } from './support/test';

const BANNER = 'Sync off — progress saved on this device';

test('sync is off at first; on the web it is unavailable, says so, and the app carries on', async ({ page }) => {
  const banner = page.getByText(BANNER);
  const syncSwitch = page.getByRole('switch', { name: 'Sync between devices' });
  await page.goto('/');
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(banner).toHaveCount(0);

  await button(page, 'Settings').click();
  await expect(syncSwitch).not.toBeChecked();
  await syncSwitch.click();
  await expect(page.getByText('Sync needs the phone or tablet app.')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Unavailable', { exact: true })).toBeVisible();
  await expect(page.getByText('Never', { exact: true })).toBeVisible();
  await page.getByRole('switch', { name: 'English' }).click();
  await expect(page.getByRole('switch', { name: 'English' })).toBeChecked();

  await page.goto('/');
  await expect(banner).toBeVisible();
  const firstBook = page.getByRole('button', { name: /% complete/ }).first();
  const topOfBook = async () => (await firstBook.boundingBox())!.y;
  const withBanner = await topOfBook();
  await button(page, 'Dismiss').click();
  await expect(banner).toHaveCount(0);
  // It had room of its own, so it covered nothing.
  expect(withBanner - (await topOfBook())).toBeGreaterThan(44);

  await button(page, 'Settings').click();
  await expect(syncSwitch).toBeChecked();
  await expect(page.getByRole('switch', { name: 'English' })).toBeChecked();
});

test('watching the connection makes no request', async ({ page }) => {
  const probes: string[] = [];
  page.on('request', (request) => request.method() === 'HEAD' && probes.push(request.url()));
  await page.goto('/');
  await expect(button(page, 'Settings')).toBeVisible();
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await button(page, 'Settings').click();
  await expect(page.getByText('Last sync')).toBeVisible();
  expect(probes).toEqual([]);
});
