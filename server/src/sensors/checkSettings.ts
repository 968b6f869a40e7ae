import type { SensorSettings, SettingsChange } from '@sensor-companion/core/model';
import { applySettingsChange } from '@sensor-companion/core/sensorTypes';
import { invalid } from '../http/errors';

export function settingsOrRefuse(
  type: string,
  current: SensorSettings,
  change: SettingsChange,
): SensorSettings {
  const { settings, problems } = applySettingsChange(type, current, change);
  if (problems) {
    throw invalid(problems[0].message, problems[0].field);
  }
  return settings;
}
