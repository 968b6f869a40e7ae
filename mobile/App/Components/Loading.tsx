import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, usePalette } from '../Theme';

export function Loading() {
  const { t } = useTranslation();
  const { accentLine } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={accentLine}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.l } });
