import { listNotifications, listSensors } from '@sensor-companion/core/api';
import { expect, openApp, startPreviewServer, test as base, viewports } from './test';

/** Runs like a real clock from `start`, and can jump ahead. */
function createJumpingClock(start) {
  let offsetMs = Date.parse(start) - Date.now();
  const timers = new Set();
  const now = () => Date.now() + offsetMs;
  function arm(timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => timers.delete(timer) && timer.run(),
      Math.max(0, timer.at - now()),
    );
  }
  return {
    now,
    after(delayMs, run) {
      const timer = { at: now() + delayMs, run, handle: undefined };
      timers.add(timer);
      arm(timer);
      return () => void (timers.delete(timer), clearTimeout(timer.handle));
    },
    jump(ms) {
      offsetMs += ms;
      timers.forEach(arm);
    },
  };
}

/**
 * `home` is the app beside the simulator panel, at a set time of a Monday in London. Sensors are
 * added and handled through the screens alone.
 */
export const test = base.extend({
  viewport: viewports.desk,
  startsAt: ['2027-01-04T07:50:00Z', { option: true }],

  server: async ({ serverOptions, startsAt }, provide) => {
    const server = await startPreviewServer({
      ...serverOptions,
      clock: createJumpingClock(startsAt),
    });
    await provide(server);
    await server.close();
  },

  home: async ({ page, server, owner }, provide) => {
    await page.clock.install({ time: server.clock.now() });
    await openApp(page, server);
    const app = page.getByRole('main');
    const panel = page.getByRole('complementary', { name: 'Simulator' });
    const button = name => app.getByRole('button', { name, exact: typeof name === 'string' });
    const sensor = async () => (await owner.call(listSensors)).sensors.at(-1);

    await provide({
      app,
      button,
      sensor,
      tap: name => button(name).click(),
      headline: app.getByTestId('headline'),
      shown: () => page.evaluate(() => window.phone.history.get().map(({ body }) => body)),
      stored: async () => (await owner.call(listNotifications, { query: {} })).notifications,

      /** The app is closed meanwhile, since a jump during a request would look like a wrong clock. */
      async reopenAt(time) {
        await page.goto('about:blank');
        server.clock.jump(Date.parse(time) - server.clock.now());
        await page.clock.setSystemTime(server.clock.now());
        await page.goto(`${server.url}/app/`);
      },

      /** Puts a device on the table and pairs it. `setUp` runs on the naming step. */
      async pair(model, { as = undefined, preset = undefined, setUp = () => {} } = {}) {
        await panel.getByLabel('New device…').selectOption({ label: model });
        const card = panel.getByRole('listitem', { name: model });
        const suffix = (await card.getAttribute('aria-label')).slice(-4);
        const act = name => card.getByRole('button', { name, exact: true }).first().click();
        await button('Add').click();
        await expect(app.getByRole('heading', { name: 'Looking for sensors…' })).toBeVisible();
        const row = button(new RegExp(suffix));
        // Shelly's button and door sensor are silent until they are pressed.
        await expect(async () => {
          await (model.startsWith('Shelly') && act('Press'));
          await expect(row).toBeVisible({ timeout: 3000 });
        }).toPass();
        await row.click();
        for (const choice of [as, preset].filter(Boolean)) {
          await app.getByRole('radio', { name: new RegExp(`^${choice}`) }).click();
        }
        await setUp();
        await button('Save').click();
        await expect(button('History')).toBeVisible();
        if (!model.startsWith('Shelly')) {
          await expect.poll(async () => (await sensor()).state).toBe('connected');
        }
        return { card, act };
      },
    });
  },
});
