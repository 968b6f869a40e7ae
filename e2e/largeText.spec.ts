import { addSensor } from '@sensor-companion/core/api';
import { sensorTypes } from '@sensor-companion/core/sensorTypes';
import { button, mainOf, openDashboard, overflowing } from './support/settings';
import { expect, openApp, setTextScale, test, viewports } from './support/test';

test.use({ viewport: viewports.smallPhone });

/** Words that stand on two lines. An address has to break somewhere. */
const brokenWords = page =>
  mainOf(page).evaluate(main => {
    const broken = [];
    const texts = document.createTreeWalker(main, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      for (const word of /@|:\/\//.test(text.data) ? [] : text.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          broken.push(word[0]);
        }
      }
    }
    return broken;
  });

test('at 200 % text on a small phone, no word of a Dashboard or of Account breaks or sticks out', async ({
  page,
  server,
  owner,
}) => {
  const types = sensorTypes.map(({ id }) => id);
  for (const [index, type] of types.entries()) {
    await owner.call(addSensor, { body: { hardwareId: type, type, name: `Sensor ${index}` } });
  }
  await setTextScale(page, 2);
  await openApp(page, server);
  const faults = async () => [...(await brokenWords(page)), ...(await overflowing(page))];

  for (const [index, type] of types.entries()) {
    await openDashboard(page, `Sensor ${index}`);
    await button(page, 'History').waitFor();
    await expect.poll(faults, { message: type }).toEqual([]);
    await button(page, 'Back').click();
  }
  await button(page, 'Menu').click();
  await page.getByText('Account and household').click();
  await button(page, 'Invite someone').waitFor();
  await expect.poll(faults).toEqual([]);
});
