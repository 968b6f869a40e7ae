import type { SensorSettings, SettingsChange } from '@sensor-companion/core/model';
import { initialSetup, type PresetLocale } from '@sensor-companion/core/sensorTypes';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import type { AppFormat } from '../../Localization/appFormat';
import { useFormat } from '../../Localization/FormatContext';

export const presetLocaleOf = (
  format: AppFormat,
  settings: Pick<SensorSettings, 'unit'> = { unit: null },
): PresetLocale => ({ unit: format.unitOf(settings), timeZone: format.reader.timeZone });

/** `name` is what the preset suggests calling the sensor. */
export function presetText(t: TFunction, type: string, presetId: string) {
  const text = (part: string) =>
    t(`setup.presets.${type}.${presetId}.${part}`, { defaultValue: '' }) || undefined;
  return { title: text('title') ?? presetId, detail: text('detail'), name: text('name') };
}

/** What a new sensor is saved with when its quick setup is left untouched. */
export function useInitialSetup(type: string): SettingsChange {
  const format = useFormat();
  return useMemo(() => initialSetup(type, presetLocaleOf(format)), [type, format]);
}
