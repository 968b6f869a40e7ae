import { MINUTE, SECOND } from '@sensor-companion/core/time';
import { describe, expect, it } from 'vitest';
import { startHome } from '../../support/sensorHome';

const NOON = '2027-01-04T12:00:00Z';

describe.each([
  ['familyMotion', 'move'],
  ['ruuvi', 'move'],
  ['shellyDoor', 'openLid'],
])('a guard on %s', (model, disturb) => {
  it('logs every movement, and alerts only while armed, once in 60 s', async () => {
    const home = await startHome(NOON);
    const guard = await home.add(model, { type: 'motion', preset: 'drawer' });
    async function disturbEvery(seconds, times) {
      for (let done = 0; done < times; done++) {
        guard.simulated[disturb]();
        await home.pass(seconds * SECOND);
      }
    }

    await disturbEvery(25, 1);
    expect(home.notices).toEqual([]);
    await guard.change({ config: { armed: true } });
    await disturbEvery(25, 4);
    expect(home.notices).toHaveLength(2);
    expect(await guard.notifications()).toHaveLength(2);
    expect(await guard.readings('motion')).toHaveLength(5);
  });
});

it.each([
  ['bag', true, 1],
  ['bag', false, 0],
  ['door', true, 0],
])(
  'a %s guard that goes out of range with armed %s raises %i alerts',
  async (preset, armed, count) => {
    const home = await startHome(NOON);
    const guard = await home.add('ruuvi', { type: 'motion', preset, config: { armed } });
    await home.pass(MINUTE);
    guard.simulated.setInRange(false);
    await home.pass(10 * MINUTE);
    expect(home.notices).toHaveLength(count);
    expect(await guard.notifications()).toHaveLength(count);
  },
);
