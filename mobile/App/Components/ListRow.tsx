import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles, useIsTextLarge } from '../Theme';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: string;
  tone?: Tone;
  /** Stands at the end, in place of the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes the whole row a switch. */
  checked?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  trailing,
  onPress,
  disabled,
  checked,
}: ListRowProps) {
  const styles = useStyles();
  // Large text needs the icon's room, or a long word would break.
  const hasIcon = !useIsTextLarge() && icon !== undefined;
  const content = (
    <>
      {hasIcon && <Icon name={icon} size={size.rowIcon} tone={tone} />}
      <View style={styles.text}>
        <AppText tone={tone}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" tone="outline" /> : trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  text: { flex: 1 },
}));
