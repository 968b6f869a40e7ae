import type { Sensor } from '@sensor-companion/core/model';
import { isBatteryLow } from '@sensor-companion/core/rules';
import type { Wording } from './SensorPanel';

export const lastSeenText = ({ lastSeenAt }: Sensor, { t, format, now }: Wording): string =>
  lastSeenAt === null ? t('home.notSeen') : format.ago(Date.parse(lastSeenAt), now);

export function batteryText({ batteryPct }: Sensor, { t, format }: Wording): string | null {
  const key = isBatteryLow(batteryPct) ? 'home.lowBattery' : 'home.battery';
  return batteryPct === null ? null : t(key, { level: format.percent(batteryPct) });
}
