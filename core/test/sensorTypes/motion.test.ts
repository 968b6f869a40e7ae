import { describe, expect, it } from 'vitest';
import { HOUR, SECOND } from '../../src/time';
import { at, watchSensor } from '../support/sensorWithRecords';

const START = at('2027-01-04T12:00:00Z');
const second = count => START + count * SECOND;
const movement = (count, extra) => ({ at: second(count), kind: 'motion', value: 1, extra });
const alertSeconds = guard => guard.alerts.map(alert => (alert.at - START) / SECOND);

describe('a motion guard', () => {
  it('is silent while disarmed', () => {
    const guard = watchSensor('motion', START);
    guard.hear(movement(5));
    expect(guard.alerts).toEqual([]);
  });

  it('alerts once in 60 s, however often a movement is repeated', () => {
    const guard = watchSensor('motion', START, { armed: true });
    [1, 30, 60, 61, 100, 121, 30, 121].forEach(count => guard.hear(movement(count)));
    expect(alertSeconds(guard)).toEqual([1, 61, 121]);
  });

  it('starts the 60 s anew when it is armed again', () => {
    const guard = watchSensor('motion', START, { armed: true });
    guard.hear(movement(1));
    guard.configure(second(5), { armed: false });
    guard.configure(second(10), { armed: true });
    guard.hear(movement(11));
    expect(alertSeconds(guard)).toEqual([1, 11]);
  });

  it('judges a late upload by the arm state at the time of the movement', () => {
    const guard = watchSensor('motion', START);
    guard.configure(second(100), { armed: true });
    guard.hear(movement(50), second(150));
    guard.configure(second(200), { armed: false });
    guard.hear(movement(300));
    guard.hear(movement(160), START + HOUR);
    expect(guard.alerts).toMatchObject([{ at: second(160), late: true }]);
  });

  it('names a movement alike on two phones that timed it apart', () => {
    const episodes = [10, 11].map(count => {
      const guard = watchSensor('motion', START, { armed: true });
      guard.hear(movement(count, { seq: 7 }));
      return guard.alerts[0].episode;
    });
    expect(episodes[0]).toBe(episodes[1]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('that loses contact while armed is %s raises %i alerts', (armed, count) => {
    const guard = watchSensor('motion', START, { armed });
    guard.hear({ at: second(1), kind: 'presence', value: 0 });
    guard.passTo(START + HOUR);
    expect(guard.alerts).toHaveLength(count);
  });

  it('keeps every arm and disarm, with who and when', () => {
    const guard = watchSensor('motion', START);
    [true, true, false].forEach((armed, index) => guard.configure(second(index + 1), { armed }));
    expect(guard.records(second(1), START + HOUR)).toEqual([
      { armed: true, changedAt: second(1), changedBy: 'user', until: second(3) },
      { armed: false, changedAt: second(3), changedBy: 'user', until: null },
    ]);
  });
});
