import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Segments } from '../../Components/Segments';
import { useFormat } from '../../Localization/FormatContext';
import { useTextScale } from '../../Theme';
import { useStyles } from './styles';

/** The screen width that each type needs for all to stand on one line. */
const WIDTH_PER_TYPE = 93;

interface Props {
  types: string[];
  chosen: string;
  onChoose(type: string): void;
}

/** Offered only for a device that can play several types. */
export function TypeChoice({ types, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const room = useWindowDimensions().width / useTextScale();
  return types.length > 1 ? (
    <View style={styles.stack}>
      <AppText aria-hidden variant="small" tone="muted">
        {t('pairing.name.useAs')}
      </AppText>
      <Segments
        label={t('pairing.name.useAs')}
        options={types.map(value => ({ value, label: format.typeName(value) }))}
        paired={room < types.length * WIDTH_PER_TYPE}
        value={chosen}
        onChange={type => type !== chosen && onChoose(type)}
      />
    </View>
  ) : null;
}
