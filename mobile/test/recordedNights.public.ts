import { readdirSync, readFileSync } from 'node:fs';
import { MINUTE, SECOND } from '@sensor-companion/core/time';
import { describe, expect, it } from 'vitest';
import { startHome } from './support/sensorHome';

const folder = new URL('../../../shared/data/recordings/sleep/', import.meta.url);
const EPOCH = 30 * SECOND;
const phaseOfStage = { 0: 'awake', 1: 'light', 2: 'light', 3: 'deep', 4: 'light', '-1': null };
const LIGHTS_OUT = Date.parse('2027-01-04T23:00:00Z');
const timeOf = epoch => new Date(LIGHTS_OUT + epoch * EPOCH).toISOString().slice(11, 16);

describe.each(readdirSync(folder))('the recorded night %s', file => {
  const phases = JSON.parse(readFileSync(new URL(file, folder), 'utf8')).map(
    stage => phaseOfStage[stage],
  );
  const opensWhen = isRight =>
    phases.findLastIndex((_, epoch) => epoch % 2 === 0 && isRight(phases.slice(epoch, epoch + 60)));

  /** Plays the night through a simulated bed sensor, and gives the epochs in which the alarm rang. */
  async function sleep(opens, epochs, until) {
    const home = await startHome(LIGHTS_OUT - MINUTE);
    const config = { earliest: timeOf(opens), latest: timeOf(opens + epochs) };
    const bed = await home.add('familySleep', { preset: 'everyDay', config });
    // Each phase begins a second before its epoch, so that it is known when the window opens.
    await home.passTo(LIGHTS_OUT - SECOND);
    for (const phase of phases.slice(0, until)) {
      bed.simulated.setSleepPhase(phase);
      await home.pass(EPOCH);
    }
    return { bed, rangIn: home.notices.map(({ at }) => Math.round((at - LIGHTS_OUT) / EPOCH)) };
  }

  it('wakes the sleeper at the first light phase of a window that opens in deep sleep', async () => {
    const opens = opensWhen(
      window => window.slice(0, 4).every(phase => phase === 'deep') && window.includes('light'),
    );
    const { bed, rangIn } = await sleep(opens, 60, phases.length);
    expect(rangIn).toEqual([phases.indexOf('light', opens)]);

    const [night, ...others] = await bed.records();
    const recordedMs = phase =>
      night.segments
        .filter(each => each.phase === phase)
        .reduce((sum, { start, end }) => sum + Date.parse(end) - Date.parse(start), 0);
    expect(others).toEqual([]);
    // Where a recording breaks off, its last phase lasts until the sensor's next report was due.
    const toleranceMs = phases.includes(null) ? 5 * MINUTE : MINUTE;
    for (const phase of ['light', 'deep']) {
      const scoredMs = phases.filter(each => each === phase).length * EPOCH;
      expect(Math.abs(recordedMs(phase) - scoredMs)).toBeLessThanOrEqual(toleranceMs);
    }
  });

  it('wakes the sleeper at the latest time of a window with no light phase', async () => {
    const opens = opensWhen(
      window => window.length > 11 && window.slice(0, 11).every(phase => phase === 'deep'),
    );
    expect((await sleep(opens, 10, opens + 40)).rangIn).toEqual([opens + 10]);
  });
});
