import { mergeSettings, presetChange, sensorTypeOf } from '@sensor-companion/core/sensorTypes';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { ChoiceTiles } from '../../Components/ChoiceTiles';
import { space } from '../../Theme';
import { panelOf } from '../SensorPanels';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';
import { useWording } from '../SensorPanels/useWording';
import { presetLocaleOf, presetText } from './presets';

interface Props extends Pick<SettingsFieldsProps, 'settings' | 'change'> {
  type: string;
  onSuggestName?(name: string): void;
}

export function PresetPicker({ type, settings, change, onSuggestName }: Props) {
  const wording = useWording();
  const { t, format } = wording;
  const { presets } = sensorTypeOf(type);
  const question = t(`setup.questions.${type}`, { defaultValue: t('setup.question') });
  const tiles = presets.map(preset => {
    const edits = presetChange(preset, presetLocaleOf(format, settings));
    const { title, detail, name } = presetText(t, type, preset.id);
    return {
      ...preset,
      edits,
      title,
      name: name ?? format.typeName(type),
      detail: detail ?? panelOf(type).presetDetail?.(mergeSettings(settings, edits), wording),
    };
  });

  function choose(id: string) {
    const tile = tiles.find(each => each.id === id);
    if (tile) {
      change(tile.edits);
      onSuggestName?.(tile.name);
    }
  }

  return presets.length === 0 ? null : (
    <View style={styles.picker}>
      <AppText aria-hidden variant="small" tone="muted">
        {question}
      </AppText>
      <ChoiceTiles label={question} tiles={tiles} chosenId={settings.preset} onChoose={choose} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.xs } });
