import {
  addSensor,
  changeSettings,
  listNotifications,
  listRecords,
} from '@sensor-companion/core/api';
import { presetChange, sensorTypeOf } from '@sensor-companion/core/sensorTypes';
import { DAY, SECOND } from '@sensor-companion/core/time';
import { createManualClock } from '../../../core/test/support/manualClock';
import { historyOf } from '../../../server/test/support/history';
import { serverForTest } from '../../../server/test/support';
import { asSensor, createWorld } from '../../App/Services/Simulator';
import { createMemoryDevice } from './memoryDevice';
import { trackRequests } from './requests';
import { signAppIn, startApp } from './testApp';

const STEP = 5 * SECOND;

/** The real server, one phone and simulated sensors, all on one manual clock. */
export async function startHome(now, locale = {}) {
  const clock = createManualClock(now);
  const server = await serverForTest({ clock });
  const owner = await server.signIn();
  const world = createWorld(clock);
  const device = createMemoryDevice({ clock, locale });
  const radio = world.createPhone({ pretend: device.phone });
  const requests = trackRequests();

  async function launch() {
    home.runtime = await startApp(server, { device, link: radio.link });
    requests.of(home.runtime.api);
  }

  const home = {
    clock,
    server,
    owner,
    world,
    device,
    radio,
    runtime: null,
    household: () => home.runtime.household.get(),

    /** Lets time pass, but never while a request is under way. */
    async pass(ms) {
      for (let left = ms; left > 0; left -= STEP) {
        await clock.advance(Math.min(left, STEP));
        await requests.settled();
      }
    },
    passTo: time => home.pass(new Date(time).getTime() - clock.now()),

    /** Kills the app, does something meanwhile, and starts it again. */
    async restartApp(meanwhile = () => {}) {
      home.runtime.stop();
      await meanwhile();
      await launch();
      await home.pass(STEP);
    },

    /** Each notice that the phone has shown, with when. */
    notices: [],

    async add(model, { type = undefined, preset = undefined, ...settings } = {}) {
      const simulated = world.add({ model, logMs: 0 });
      const found = { ...asSensor(simulated), ...(type && { type }) };
      const chosen = sensorTypeOf(found.type).presets.find(({ id }) => id === preset);
      const setup = chosen && presetChange(chosen, { unit: 'celsius', ...device.locale.get() });
      const body = {
        ...found,
        name: model,
        ...setup,
        ...settings,
        config: { ...setup?.config, ...settings.config },
      };
      const { sensors } = home.household();
      const added = await home.runtime.api.call(addSensor, { body });
      sensors.put(added);
      await home.pass(2 * STEP);

      const history = historyOf(owner, added);
      const around = () => ({ from: clock.now() - 2 * DAY, to: clock.now() + 1 });
      return {
        id: added.id,
        simulated,
        shown: () => home.household().sensors.find(added.id),
        readings: kind => history.readings({ ...around(), kind }),
        records: async () => (await owner.call(listRecords, history.queryFor(around()))).records,
        notifications: async () =>
          (await owner.call(listNotifications, { query: { sensorId: added.id } })).notifications,
        async change(change) {
          await owner.call(changeSettings, { params: { sensorId: added.id }, body: change });
          await home.household().sensors.refresh();
          await home.pass(SECOND);
        },
      };
    },
  };

  device.phone.history.subscribe(history => {
    const notice = history.at(-1);
    const last = home.notices.at(-1);
    // Showing an id again in the same moment replaces the notice.
    if (last?.id !== notice.id || last.at !== clock.now()) {
      home.notices.push({ ...notice, at: clock.now() });
    }
  });
  await launch();
  await signAppIn(home.runtime, server);
  return home;
}
