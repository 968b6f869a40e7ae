import { listSensors } from '@sensor-companion/core/api';
import { simulatorOf } from './support/simulator';
import { expect, expectAccessible, openApp, test } from './support/test';

const NOTHING_OPEN = { scans: 0, attempts: 0, connections: 0 };

async function openHome(page, server) {
  await openApp(page, server);
  const app = page.getByRole('main');
  const button = name => app.getByRole('button', { name, exact: typeof name === 'string' });
  return {
    app,
    button,
    simulator: simulatorOf(page),
    tap: name => button(name).click(),
    expectHeading: name => expect(app.getByRole('heading', { name, exact: true })).toBeVisible(),
  };
}

test('acceptance check 1: Add, pick, Save puts the sensor on Home with its battery level', async ({
  page,
  server,
}) => {
  const { app, simulator, button, tap, expectHeading } = await openHome(page, server);
  await simulator.add({ model: 'familyTemperature', temperature: 21.4, batteryPct: 92, logMs: 0 });
  await tap('Add');
  await expect(button(/1A70, 21.4\s°C/)).toBeVisible();
  await expectAccessible(page);
  await tap(/1A70/);
  await expect(app.getByLabel('Name', { exact: true })).toHaveValue('Temperature');
  await expect(app.getByText(/Firmware .* Battery 92\s%/)).toBeVisible();
  await expectAccessible(page);
  await tap('Save');
  await expect(button('History')).toBeVisible();
  await tap('Back');
  await expectHeading('Sensors');
  await expect(button(/^Temperature, 21.4\s°C, .*92\s%/)).toBeVisible();
});

for (const grant of ['denied', 'blocked']) {
  test(`acceptance check 2: with permission ${grant}, Add explains, links to Settings and does not scan`, async ({
    page,
    server,
  }) => {
    const { app, simulator, tap, expectHeading } = await openHome(page, server);
    await page.evaluate(wanted => window.phone.setPermission('bluetooth', wanted), grant);
    await simulator.add({ model: 'ruuvi' });
    await tap('Add');
    await expect(app.getByText(/needs Bluetooth to find your sensors/)).toBeVisible();
    await expectAccessible(page);
    await tap('Open Settings');
    expect(await page.evaluate(() => window.phone.openedSettings.get())).toBe('bluetooth');
    expect(await page.evaluate(() => window.simulator.phone.started().scans)).toBe(0);

    await page.evaluate(() => window.phone.setPermission('bluetooth', 'granted'));
    await expectHeading('Looking for sensors…');
  });
}

for (const [protocol, model, row, shown] of [
  ['family', 'familyMotion', /2B61/, 'Motion guard'],
  ['bthome', 'xiaomi', /18B2/, /^22.1\s°C/],
  ['ruuvi', 'ruuvi', /RuuviTag 884F/, /^24.3\s°C/],
  ['thermometer', 'thermometer', /64D8/, /^23.5\s°C/],
  ['keyTag', 'itag', /09AE/, /^In range/],
]) {
  test(`the ${protocol} protocol takes three taps to a Dashboard`, async ({
    page,
    server,
    owner,
  }) => {
    const { app, simulator, button, tap } = await openHome(page, server);
    await simulator.add({ model, logMs: 0 });
    await tap('Add');
    await tap(row);
    await tap('Save');
    await expect(button('History')).toBeVisible();
    await expect(app.getByText(shown).filter({ visible: true }).first()).toBeVisible();
    expect((await owner.call(listSensors)).sensors).toMatchObject([{ protocol }]);
  });
}

test('an encrypted sensor takes three taps and its key, which is checked', async ({
  page,
  server,
}) => {
  const { app, simulator, button, tap } = await openHome(page, server);
  const { key } = await (await simulator.add({ model: 'encrypted' })).state();
  await tap('Add');
  await tap(/C790, Needs a key/);
  await app.getByLabel('Encryption key').fill('0'.repeat(32));
  await tap('Continue');
  await expect(app.getByText(/That key doesn't open this sensor/)).toBeVisible();
  await expectAccessible(page);
  await app.getByLabel('Encryption key').fill(key.toUpperCase());
  await tap('Continue');
  await tap('Save');
  await expect(button('History')).toBeVisible();
  await expect(
    app
      .getByText(/^19.8\s°C/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('a door sensor can be made a pill box, and its name is kept distinct', async ({
  page,
  server,
  owner,
}) => {
  const { app, simulator, tap, expectHeading } = await openHome(page, server);
  await simulator.addOwned(owner, { model: 'xiaomi' }, { name: 'Pill box' });
  const door = await simulator.add({ model: 'shellyDoor' });
  await tap('Add');
  await expect(app.getByRole('group', { name: /Pill box, .*Already added/ })).toBeVisible();
  await door.openLid();
  await tap(/D52A/);
  await expect(app.getByRole('radio', { name: 'Motion guard' })).toBeChecked();
  await app.getByRole('radio', { name: 'Pill box' }).click();
  await tap('Save');
  await expectHeading('Pill box 2');
  expect((await owner.call(listSensors)).sensors[1].type).toBe('medication');
});

test('P3: each obstacle has its own screen, and the search resumes by itself', async ({
  page,
  server,
}) => {
  const { simulator, tap, expectHeading } = await openHome(page, server);
  await page.evaluate(() => {
    window.phone.os.set({ name: 'android', version: 11 });
    window.phone.setPermission('bluetooth', 'denied');
    window.phone.locationOn.set(false);
  });
  await simulator.setAdapter('off');
  await tap('Add');
  await expectHeading('Allow location');
  await tap('Continue');
  await expectHeading('Location access is off');
  await page.evaluate(() => window.phone.setPermission('bluetooth', 'granted'));
  await expectHeading('Bluetooth is off');
  await tap('Turn on Bluetooth');
  await expectHeading('Location is switched off');
  await page.evaluate(() => window.phone.locationOn.set(true));
  await expectHeading('Looking for sensors…');
  await simulator.setAdapter('unsupported');
  await expectHeading('This device has no Bluetooth');
});

test('each failure says what happened, and leaving leaves nothing open', async ({
  page,
  server,
  owner,
}) => {
  const { simulator, tap, expectHeading } = await openHome(page, server);
  const sensor = await simulator.add({ model: 'familyButton', fault: 'timeout' });
  await tap('Add');
  await tap(/4D43/);
  await tap('Cancel');
  await tap(/4D43/);
  await expectHeading("The sensor didn't answer");
  await expectAccessible(page);
  for (const [fault, title] of [
    ['busy', 'In use by another phone'],
    ['pairingRefused', 'Pairing was refused'],
    ['staleBond', 'This phone has an old pairing'],
    ['dropsHalfway', 'The connection broke off'],
  ]) {
    await sensor.setFault(fault);
    await tap('Retry');
    await expectHeading(title);
  }
  await sensor.setFault(null);
  await tap('Retry');
  await expect(page.getByLabel('Name', { exact: true })).toBeVisible();
  await tap('Back');
  await expectHeading('Looking for sensors…');
  await tap('Back');
  await expectHeading('Sensors');
  await expect.poll(simulator.open).toEqual(NOTHING_OPEN);
  expect((await owner.call(listSensors)).sensors).toEqual([]);
});

test('with the server down at Save the form is kept, and Save works once it is back', async ({
  page,
  server,
}) => {
  const { app, simulator, tap, expectHeading } = await openHome(page, server);
  await simulator.add({ model: 'xiaomi' });
  await tap('Add');
  await tap(/18B2/);
  const name = app.getByLabel('Name', { exact: true });
  await name.fill('   ');
  await tap('Save');
  await expect(app.getByText('Give the sensor a name.').first()).toBeVisible();
  await name.fill('Wine cellar');
  server.switches.fail = Infinity;
  await tap('Save');
  await expect(app.getByText('Not saved yet')).toBeVisible();
  await expect(name).toHaveValue('Wine cellar');
  server.switches.fail = 0;
  await tap('Save');
  await expectHeading('Wine cellar');
});

test('with nothing found there is help for each kind of sensor, and Retry', async ({
  page,
  server,
}) => {
  const { simulator, button, tap, expectHeading } = await openHome(page, server);
  await tap('Add');
  await expect(page.getByText('No sensor found — press its button and retry')).toBeVisible({
    timeout: 40_000,
  });
  await expectHeading('Shelly BLU');
  await expectAccessible(page);
  expect(await simulator.open()).toEqual(NOTHING_OPEN);
  await simulator.add({ model: 'ruuvi' });
  await tap('Retry');
  await expect(button(/884F/)).toBeVisible();
});

test('P1: no row moves while others arrive, light up, or the search ends', async ({
  page,
  server,
}) => {
  const { app, simulator, button, tap } = await openHome(page, server);
  const tag = await simulator.add({ model: 'ruuvi', rssi: -70, jitter: 5 });
  await tap('Add');
  await button(/884F/).waitFor();
  await simulator.add({ model: 'xiaomi', rssi: -72, jitter: 5 });
  await button(/18B2/).waitFor();
  const places = () => Promise.all([/884F/, /18B2/].map(row => button(row).boundingBox()));
  const before = await places();
  await simulator.add({ model: 'thermometer', rssi: -40, jitter: 5 });
  await tag.move();
  await expect(app.getByText('Search finished')).toBeVisible({ timeout: 40_000 });
  expect(await places()).toEqual(before);
});

test('P6: a sensor that was reset says how to forget it, and pairs again', async ({
  page,
  server,
}) => {
  const { app, simulator, button, tap } = await openHome(page, server);
  const sensor = await simulator.add({ model: 'familyButton' });
  await tap('Add');
  await tap(/4D43/);
  await tap('Save');
  await expect(button('History')).toBeVisible();
  await expect.poll(async () => (await sensor.state()).ownerKey).not.toBeNull();
  await sensor.reset();
  await expect(app.getByText(/open the sensor and choose Forget/)).toBeVisible();
  await tap('Pair again');
  await expect.poll(async () => (await sensor.state()).ownerKey).not.toBeNull();
  await expect(button('Pair again')).toBeHidden();
});

test('in a crowd, the sensor that was pressed can be picked without scrolling to it', async ({
  page,
  server,
}) => {
  const { app, simulator, button, tap } = await openHome(page, server);
  await simulator.setCrowd(true);
  const mine = await simulator.add({ model: 'shellyButton' });
  await tap('Add');
  await button(/signal$/)
    .nth(9)
    .waitFor();
  await mine.press();
  await tap('Pick Shelly BLU Button 3C21');
  await expect(app.getByLabel('Name', { exact: true })).toHaveValue('Button');
});
