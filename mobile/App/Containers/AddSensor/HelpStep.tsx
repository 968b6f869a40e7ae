import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../Components/ActionButton';
import { AppText } from '../../Components/AppText';
import { sensorMakes, WakePicture } from '../../Components/Pairing/WakePicture';
import { useIsTextLarge } from '../../Theme';
import { StepPage } from './StepPage';
import { useStyles } from './styles';

export function WakeHelp() {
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

export function HelpStep({ onSearch }: { onSearch(): void }) {
  const { t } = useTranslation();
  return (
    <StepPage
      part="find"
      footer={<ActionButton label={t('pairing.help.search')} onPress={onSearch} />}
    >
      <AppText role="heading" aria-level={2} variant="heading" centered>
        {t('pairing.help.title')}
      </AppText>
      <WakeHelp />
    </StepPage>
  );
}
