import type { Sensor } from '@sensor-companion/core/model';
import { isBatteryLow } from '@sensor-companion/core/rules';
import type { Wording } from './SensorPanel';

export const lastSeenText = ({ lastSeenAt }: Sensor, { t, format, now }: Wording): string =>
  lastSeenAt === null ? t('home.notSeen') : format.ago(Date.parse(lastSeenAt), now);

/** For under a headline, where a bare time would read as the time of what the headline tells. */
export function seenText(sensor: Sensor, wording: Wording): string {
  const when = lastSeenText(sensor, wording);
  return sensor.lastSeenAt === null ? when : wording.t('panels.seen', { when: when.toLowerCase() });
}

export function batteryText({ batteryPct }: Sensor, { t, format }: Wording): string | null {
  const key = isBatteryLow(batteryPct) ? 'home.lowBattery' : 'home.battery';
  return batteryPct === null ? null : t(key, { level: format.percent(batteryPct) });
}
