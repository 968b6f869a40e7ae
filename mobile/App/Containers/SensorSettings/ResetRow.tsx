import {
  combineChanges,
  defaultSettings,
  presetChange,
  sensorTypeOf,
} from '@sensor-companion/core/sensorTypes';
import { useDropMessage } from '../../Components/DropMessage';
import { ListRow } from '../../Components/ListRow';
import { presetLocaleOf, presetText } from '../QuickSetup/presets';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';
import { useWording } from '../SensorPanels/useWording';

export function ResetRow({ type, settings, change }: SettingsFieldsProps & { type: string }) {
  const { t, format } = useWording();
  const drop = useDropMessage();
  const preset = sensorTypeOf(type).presets.find(({ id }) => id === settings.preset);
  const target = preset ? presetText(t, type, preset.id).title : t('settings.reset.defaults');

  function reset() {
    const { rules, soundAlerts, reportIntervalSec } = defaultSettings(type, settings.name);
    const ofPreset = preset ? presetChange(preset, presetLocaleOf(format, settings)) : {};
    change(combineChanges({ rules, soundAlerts, reportIntervalSec }, ofPreset));
    drop({ text: t('settings.reset.done') });
  }

  return (
    <ListRow
      title={t('settings.reset.title', { preset: target })}
      detail={t('settings.reset.detail')}
      trailing={null}
      onPress={reset}
    />
  );
}
