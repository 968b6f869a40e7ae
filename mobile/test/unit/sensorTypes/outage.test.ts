import { MINUTE, SECOND } from '@sensor-companion/core/time';
import { expect, it } from 'vitest';
import { startHome } from '../../support/sensorHome';

const at = time => Date.parse(`2027-01-04T${time}:00Z`);

it('with the server down for an hour, a dose, a thaw and a movement each alert on time and once', async () => {
  const home = await startHome(at('07:50'));
  const box = await home.add('familyMedication', { name: 'Pills', preset: 'once' });
  const freezer = await home.add('familyTemperature', { name: 'Freezer' });
  const bag = await home.add('familyMotion', { name: 'Bag', config: { armed: true } });
  freezer.simulated.setTemperature(-20);
  await home.pass(2 * MINUTE);
  await freezer.change({ rules: [{ event: 'temperature', enabled: true, thresholdHigh: -15 }] });

  await home.passTo(at('08:00'));
  home.server.switches.fail = Infinity;
  await home.passTo(at('08:10'));
  freezer.simulated.setTemperature(-5);
  await home.passTo(at('08:45'));
  bag.simulated.move();
  await home.passTo(at('09:00'));

  const dueAt = { Freezer: at('08:10'), Pills: at('08:30'), Bag: at('08:45') };
  expect(home.notices.map(({ title }) => title)).toEqual(Object.keys(dueAt));
  for (const notice of home.notices) {
    // The thermometer reports once a minute.
    expect(notice.at - dueAt[notice.title]).toBeLessThanOrEqual(
      (notice.title === 'Freezer' ? 60 : 1) * SECOND,
    );
  }

  home.server.switches.fail = 0;
  await home.passTo(at('09:05'));
  await home.restartApp();
  await home.passTo(at('09:10'));
  expect(home.notices).toHaveLength(3);
  for (const sensor of [box, freezer, bag]) {
    expect(await sensor.notifications()).toHaveLength(1);
  }
});
