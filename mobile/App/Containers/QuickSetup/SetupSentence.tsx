import { AppText } from '../../Components/AppText';
import { panelOf } from '../SensorPanels';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';
import { useWording } from '../SensorPanels/useWording';
import { useLastValid } from '../SettingsFields/useLastValid';

interface Props extends Pick<SettingsFieldsProps, 'settings' | 'errors' | 'sensor'> {
  type: string;
}

export function SetupSentence({ type, ...form }: Props) {
  const wording = useWording();
  const { valid } = useLastValid(form);
  const sentence = panelOf(type).setupSentence?.(valid, wording, form.sensor);
  return sentence ? (
    <AppText testID="setupSentence" aria-live="polite" variant="small" tone="muted">
      {valid.notifications ? sentence : `${wording.t('setup.notificationsOff')} ${sentence}`}
    </AppText>
  ) : null;
}
