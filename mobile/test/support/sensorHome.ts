import { listSensors } from '@sensor-companion/core/api';
import { DAY, SECOND } from '@sensor-companion/core/time';
import { serverForTest } from '../../../server/test/support';
import { historyOf } from '../../../server/test/support/history';
import { createPairingFlow } from '../../App/Services/Pairing/flow';
import { createWorld } from '../../App/Services/Simulator';
import { createMemoryDevice } from './memoryDevice';
import { trackRequests } from './requests';
import { signAppIn, startApp } from './testApp';

export const IOS = { name: 'ios', version: 26 };

/** A server, simulated sensors and any number of phones of one household, on one manual clock. */
export async function createSensorHome({ seed = 1 } = {}) {
  const server = await serverForTest();
  const { clock } = server;
  const world = createWorld(clock, { seed });
  const owner = await server.signIn();
  const requests = trackRequests();

  /** Moves the clock in steps, and lets the server answer between them. */
  async function pass(ms, stepMs = Math.max(SECOND / 4, Math.ceil(ms / 200))) {
    await requests.settled();
    for (let left = ms; left > 0; left -= stepMs) {
      await clock.advance(Math.min(left, stepMs));
      await requests.settled();
    }
  }

  async function until(isSo, withinMs = 20 * SECOND) {
    for (const end = clock.now() + withinMs; !isSo(); await pass(SECOND / 10)) {
      if (clock.now() >= end) {
        throw new Error(`Still not so after ${withinMs} ms: ${isSo}`);
      }
    }
  }

  async function launch(device, radio, phoneClock) {
    const runtime = await startApp(server, { device, link: radio.link, clock: phoneClock });
    requests.of(runtime.api);
    const household = runtime.household.get() ?? (await signAppIn(runtime, server));
    await household.sensors.refresh();
    const { sensors, collector } = household;
    const phone = {
      runtime,
      household,
      device,
      radio,
      readings: [],
      /** When each loss of contact happened. */
      losses: new Set(),
      status: sensor => collector.statuses.get()[sensor.id],
      startFlow: () => createPairingFlow({ ...runtime, sensors, collector }),
      /** The row of a simulated device, once it has been heard. */
      async rowOf(flow, simulated) {
        const find = () => flow.rows.get().find(({ key }) => key === radio.localIdOf(simulated));
        await until(find);
        return find();
      },
      /** Add, the sensor, Save. */
      async add(simulated, choice = {}) {
        const flow = phone.startFlow();
        const row = await phone.rowOf(flow, simulated);
        flow.pick(row.key);
        await until(() => flow.state.get().step === 'naming');
        await flow.save({ type: row.type, name: simulated.id, ...choice });
        await pass(SECOND);
        return sensors.find(flow.state.get().sensorId);
      },
      async restart() {
        runtime.stop();
        await requests.settled();
        return launch(device, radio, phoneClock);
      },
    };
    household.readings.subscribe(reading => phone.readings.push(reading));
    collector.statuses.subscribe(all =>
      Object.values(all).forEach(({ lostAt }) => lostAt !== null && phone.losses.add(lostAt)),
    );
    return phone;
  }

  return {
    server,
    clock,
    world,
    owner,
    pass,
    until,
    async phone({ os = undefined, prepare = undefined, clockErrorMs = 0 } = {}) {
      const device = createMemoryDevice({ clock });
      if (os) {
        device.phone.os.set(os);
      }
      const radio = world.createPhone({ pretend: device.phone });
      prepare?.({ ...device.phone, radio });
      return launch(device, radio, { after: clock.after, now: () => clock.now() + clockErrorMs });
    },
    sensorsOnServer: async () => (await owner.call(listSensors)).sensors,
    async stored(phone, sensor, kind) {
      await phone.household.uploader.flush();
      const range = { from: clock.now() - 30 * DAY, to: clock.now() + DAY };
      return historyOf(owner, sensor).readings({ ...range, kind });
    },
  };
}

/** One phone that has just added one simulated sensor. */
export async function withSensor(options, { choice = {}, ...phoneOptions } = {}) {
  const home = await createSensorHome();
  const phone = await home.phone(phoneOptions);
  const simulated = home.world.add({ logMs: 0, ...options });
  const sensor = await phone.add(simulated, choice);
  await home.pass(2 * SECOND);
  const contact = (of = phone) => of.status(sensor).contact;
  const state = async () => (await home.sensorsOnServer())[0].state;
  return { home, phone, simulated, sensor, contact, state };
}

export const ofKind = (phone, wanted) => phone.readings.filter(({ kind }) => kind === wanted);
