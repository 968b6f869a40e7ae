import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '../Theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface Props {
  title: string;
  /** Stands beside the title, or under it when there is no room. */
  control?: ReactNode;
  error?: string | null;
  /** The consequence of the present value. */
  note?: string;
  children?: ReactNode;
}

export function FieldRow({ title, control, error, note, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText style={styles.title}>{title}</AppText>
        <View style={styles.control}>{control}</View>
      </View>
      <FieldError message={error} />
      {children}
      {note !== undefined && (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    gap: space.xs,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.s,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  control: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
}));
