import {
  button,
  field,
  mainOf,
  overflowing,
  savedAlerts,
  savedSensor,
  shownAlerts,
} from './support/settings';
import { simulatorOf } from './support/simulator';
import { expect, expectAccessible, openApp, setTextScale, test, viewports } from './support/test';

const preset = (page, title) => mainOf(page).getByRole('radio', { name: new RegExp(`^${title}`) });

async function reachQuickSetup(page, server, options) {
  await openApp(page, server);
  const device = await simulatorOf(page).add({ logMs: 0, ...options });
  const suffix = (await device.asSensor()).hardwareId.replaceAll(':', '').slice(-4);
  await button(page, 'Add').click();
  await mainOf(page)
    .getByRole('button', { name: new RegExp(suffix, 'i') })
    .click();
  await field(page, 'Name').waitFor();
  return device;
}

async function save(page) {
  await button(page, 'Save').click();
  await button(page, 'History').waitFor();
}

const thermometer = { model: 'ruuvi', advertiseEveryMs: 200 };

for (const [title, start, inside, outside, sentence, alert] of [
  ['Fridge', 21, 4, 9, /warmer than 7.°C or colder than 1.°C/, 'Too warm'],
  ['Freezer', 21, -19, -12, /warmer than −15.°C, or/, 'Too warm'],
  ['Nursery', 12, 19, 15, /warmer than 22.°C or colder than 16.°C/, 'Too cold'],
  ['Greenhouse', 40, 20, 3, /warmer than 35.°C or colder than 5.°C/, 'Too cold'],
]) {
  test(`${title}: one tap names it, it settles in silence, and then it alerts`, async ({
    page,
    server,
    owner,
  }) => {
    const device = await reachQuickSetup(page, server, { ...thermometer, temperature: start });
    await preset(page, title).click();
    await expect(field(page, 'Name')).toHaveValue(title);
    await expect(page.getByTestId('setupSentence')).toContainText(sentence);
    await expect(page.getByTestId('setupSentence')).toContainText('up to an hour to settle');
    await save(page);

    await expect(page.getByTestId('headline')).toContainText('Settling');
    await device.setTemperature(inside);
    await expect(page.getByTestId('headline')).toContainText('In range');
    expect(await shownAlerts(page)).toEqual([]);
    await device.setTemperature(outside);
    await expect.poll(() => savedAlerts(owner)).toHaveLength(1);
    expect(await shownAlerts(page)).toEqual([expect.stringContaining(`${title}: ${alert}`)]);
    await button(page, 'Settings').click();
    await expect(page.getByTestId('setupSentence')).toContainText(sentence);
    await expect(page.getByTestId('setupSentence')).not.toContainText('settle');
  });
}

test('Save works untouched, as a room without limits', async ({ page, server, owner }) => {
  await reachQuickSetup(page, server, thermometer);
  await expect(preset(page, 'Room')).toBeChecked();
  await save(page);
  const sensor = await savedSensor(owner);
  expect(sensor).toMatchObject({ name: 'Temperature', preset: 'room' });
  expect(sensor.rules[0]).toMatchObject({ thresholdLow: null, thresholdHigh: null });
});

test('a typed name outlasts a preset, and Custom takes typed limits', async ({
  page,
  server,
  owner,
}) => {
  await reachQuickSetup(page, server, thermometer);
  await field(page, 'Name').fill('Wine');
  await preset(page, 'Fridge').click();
  await preset(page, 'Custom').click();
  await field(page, 'Too warm').fill('14,5');
  await expect(page.getByTestId('setupSentence')).toContainText(/warmer than 14\.5.°C/);
  await save(page);
  const sensor = await savedSensor(owner);
  expect(sensor).toMatchObject({ name: 'Wine', preset: 'custom' });
  expect(sensor.rules[0]).toMatchObject({ thresholdLow: 10, thresholdHigh: 14.5 });
});

test("a preset's limits are under Advanced, which stays open over an error", async ({
  page,
  server,
  owner,
}) => {
  await reachQuickSetup(page, server, thermometer);
  await preset(page, 'Fridge').click();
  await expect(page.getByTestId('setupSentence')).toBeInViewport({ ratio: 1 });
  await button(page, 'Advanced').click();
  await expect(mainOf(page).getByText(/The phone keeps one reading per interval/)).toBeVisible();
  await field(page, 'Too warm').fill('0');
  await button(page, 'Advanced').click();
  await expect(button(page, 'Advanced')).toHaveAttribute('aria-expanded', 'true');
  await field(page, 'Too warm').fill('5');
  await save(page);
  expect((await savedSensor(owner)).rules[0]).toMatchObject({ thresholdLow: 1, thresholdHigh: 5 });
});

test('quick setup is there again in Settings', async ({ page, server, owner }) => {
  await reachQuickSetup(page, server, thermometer);
  await preset(page, 'Fridge').click();
  await save(page);
  await button(page, 'Settings').click();
  await button(page, 'Quick setup: Fridge').click();
  await preset(page, 'Freezer').click();
  await expect(page.getByTestId('setupSentence')).toContainText('up to an hour to settle');
  await button(page, 'Save').click();
  await expect.poll(() => savedSensor(owner)).toMatchObject({ name: 'Freezer', preset: 'freezer' });
  expect((await savedSensor(owner)).rules[0]).toMatchObject({ thresholdHigh: -15 });
});

const rulesOn = ({ rules }) => rules.filter(rule => rule.enabled).map(rule => rule.event);

for (const [model, title, expected, events] of [
  ['familyMotion', 'Drawer', { name: 'Drawer', config: { armed: false } }, ['motion']],
  ['familySleep', 'Every day', { config: { days: 0b1111111 } }, []],
  ['familyButton', 'Music', { config: { single: 'playPause', double: 'nextTrack' } }, []],
  [
    'familyMedication',
    'Twice a day',
    { config: { times: ['08:00', '20:00'], timeZone: 'Europe/London' } },
    ['missedDose'],
  ],
  ['familyFinder', 'Ring only', { preset: 'ringOnly' }, []],
]) {
  test(`${model}: ${title} saves its settings, at 200 % text on a small phone`, async ({
    page,
    server,
    owner,
  }) => {
    await page.setViewportSize(viewports.smallPhone);
    await setTextScale(page, 2);
    await reachQuickSetup(page, server, { model });
    await preset(page, title).click();
    await expect(page.getByTestId('setupSentence')).toBeVisible();
    await expectAccessible(page);
    expect(await overflowing(page)).toEqual([]);
    await save(page);
    const sensor = await savedSensor(owner);
    expect(sensor).toMatchObject(expected);
    expect(rulesOn(sensor)).toEqual([...events, 'lowBattery']);
  });
}
