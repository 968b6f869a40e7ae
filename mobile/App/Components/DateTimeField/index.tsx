import { StyleSheet, View } from 'react-native';
import { space } from '../../Theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './wallClock';

export function DateTimeField(props: DateTimeInputProps) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="small" tone="muted">
        {props.label}
      </AppText>
      <DateTimeInput {...props} />
      <FieldError message={props.error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
