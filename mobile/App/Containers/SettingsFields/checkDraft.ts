import type { SensorSettings, SettingsChange } from '@sensor-companion/core/model';
import { applySettingsChange, mergeSettings } from '@sensor-companion/core/sensorTypes';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';

/** What a form shows for its edits so far, checked as the server will check them. */
export function checkDraft(
  type: string,
  saved: SensorSettings,
  edits: SettingsChange,
): Pick<SettingsFieldsProps, 'settings' | 'errors'> {
  const errors: SettingsFieldsProps['errors'] = {};
  for (const { field, message } of applySettingsChange(type, saved, edits).problems ?? []) {
    errors[field] ??= message;
  }
  return { settings: mergeSettings(saved, edits), errors };
}

/** The name bears on nothing else in the form. */
export const hasSetupError = (errors: SettingsFieldsProps['errors']): boolean =>
  Object.keys(errors).some(field => field !== 'name');
