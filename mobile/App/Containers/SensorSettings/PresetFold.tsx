import { sensorTypeOf } from '@sensor-companion/core/sensorTypes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fold } from '../../Components/Fold';
import { space } from '../../Theme';
import { PresetPicker } from '../QuickSetup/PresetPicker';
import { presetText } from '../QuickSetup/presets';
import { SetupSentence } from '../QuickSetup/SetupSentence';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';
import { useWording } from '../SensorPanels/useWording';

/** Quick setup again, for a sensor that has moved to another job. */
export function PresetFold({ type, ...form }: SettingsFieldsProps & { type: string }) {
  const { t, format } = useWording();
  const [open, setOpen] = useState(false);
  const { name, preset } = form.settings;
  const current = preset === null ? undefined : presetText(t, type, preset);
  // A name that the user chose is theirs.
  const isSuggested = name === current?.name || name === format.typeName(type);

  return sensorTypeOf(type).presets.length === 0 ? null : (
    <View style={styles.setup}>
      <Fold
        title={current ? t('setup.titleWith', { preset: current.title }) : t('setup.title')}
        open={open}
        onToggle={setOpen}
      >
        <View style={styles.picker}>
          <PresetPicker
            {...form}
            type={type}
            onSuggestName={suggestion => isSuggested && form.change({ name: suggestion })}
          />
        </View>
      </Fold>
      <SetupSentence {...form} type={type} />
    </View>
  );
}

const styles = StyleSheet.create({ setup: { gap: space.s }, picker: { paddingTop: space.s } });
