import { expect, openApp, test } from './support/test';

test('a link opens Home signed in, and a reload keeps it so', async ({ page, server }) => {
  await openApp(page, server);
  expect(page.url()).not.toContain('token');
  await page.reload();
  await expect(page.getByText('No sensors yet')).toBeVisible();
});
