import type { SensorSettings } from '@sensor-companion/core/model';
import { useState } from 'react';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';
import { hasSetupError } from './checkDraft';

/** For what follows from the settings, so that it holds still while a number is half typed. */
export function useLastValid({
  settings,
  errors,
}: Pick<SettingsFieldsProps, 'settings' | 'errors'>): { valid: SensorSettings; isStale: boolean } {
  const [valid, setValid] = useState(settings);
  const isStale = hasSetupError(errors);
  if (!isStale && JSON.stringify(valid) !== JSON.stringify(settings)) {
    setValid(settings);
  }
  return { valid: isStale ? valid : settings, isStale };
}
