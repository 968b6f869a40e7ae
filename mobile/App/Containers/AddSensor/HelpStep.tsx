import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../Components/ActionButton';
import { AppText } from '../../Components/AppText';
import { sensorMakes, WakePicture } from '../../Components/Pairing/WakePicture';
import { useIsTextLarge } from '../../Theme';
import { StepPage } from './StepPage';
import { useStyles } from './styles';

function WakeHelp() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLarge = useIsTextLarge();
  return (
    <>
      <AppText variant="small" tone="muted" centered>
        {t('pairing.help.general')}
      </AppText>
      {sensorMakes.map(make => (
        // Focusable, so that a keyboard can scroll through a page that has no controls.
        <View key={make} focusable style={isLarge ? styles.stack : styles.help}>
          <WakePicture make={make} />
          <View style={!isLarge && styles.helpText}>
            <AppText role="heading" aria-level={3} variant="strong">
              {t(`pairing.help.makes.${make}.title`)}
            </AppText>
            <AppText variant="small" tone="muted">
              {t(`pairing.help.makes.${make}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </>
  );
}

interface Props {
  title: string;
  detail?: string;
  action: { label: string; onPress(): void };
}

/** How to wake each make of sensor: on request, or when a search has found nothing new. */
export function HelpStep({ title, detail, action }: Props) {
  return (
    <StepPage part="find" footer={<ActionButton {...action} />}>
      <AppText role="heading" aria-level={2} aria-live="polite" variant="heading" centered>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" centered>
          {detail}
        </AppText>
      )}
      <WakeHelp />
    </StepPage>
  );
}
