import { AppText } from '../../Components/AppText';
import { panelOf } from '../SensorPanels';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';
import { useWording } from '../SensorPanels/useWording';

interface Props extends Pick<SettingsFieldsProps, 'settings' | 'errors'> {
  type: string;
}

/** Silent while a field is wrong, since nothing can then be promised. */
export function SetupSentence({ type, settings, errors }: Props) {
  const wording = useWording();
  const isValid = Object.keys(errors).every(field => field === 'name');
  const sentence = isValid && panelOf(type).setupSentence?.(settings, wording);
  return sentence ? (
    <AppText testID="setupSentence" aria-live="polite" variant="small" tone="muted">
      {sentence}
    </AppText>
  ) : null;
}
