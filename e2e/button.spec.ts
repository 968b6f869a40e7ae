import { readFile } from 'node:fs/promises';
import { launchOptions } from './support/browser';
import { test } from './support/livedIn';
import { expect, expectAccessible } from './support/test';

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
});

test('a Shelly button controls music, and a mapping says what the OS limits', async ({
  page,
  home,
}) => {
  const { app, tap, button } = home;
  await page.evaluate(() => window.phone.os.set({ name: 'ios', version: 26 }));
  const { act } = await home.pair('Shelly BLU Button', { preset: 'Music' });
  const mediaKeys = () => page.evaluate(() => window.phone.pressedMediaKeys.get());
  await expect(button(/Single press/)).toContainText('in the Music app only');
  await act('Double');
  await expect.poll(mediaKeys).toEqual(['nextTrack']);
  await expect(home.headline).toContainText('Pressed 07:5');

  await tap(/Long press/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Play or pause/ })
    .click();
  await expect.poll(async () => (await home.sensor()).config.long).toBe('playPause');
  await expect(app.getByRole('button', { name: /Long press/ })).toContainText('Play or pause');
  await act('Long');
  await expect.poll(mediaKeys).toEqual(['nextTrack', 'playPause']);
  await expectAccessible(page);
});

test('a press opens the camera and saves a picture, and so does the next', async ({
  page,
  home,
}) => {
  const { act } = await home.pair('Family Button', { preset: 'Camera' });
  for (let presses = 0; presses < 2; presses++) {
    const saved = page.waitForEvent('download');
    await act('Single');
    const picture = await readFile(await (await saved).path());
    expect(picture.subarray(0, 2).toString('hex')).toBe('ffd8');
  }
  await expect(home.app.getByText('Photo saved')).toBeVisible();
  await home.tap('Back');
  await expect(home.headline).toContainText('Pressed');
});
