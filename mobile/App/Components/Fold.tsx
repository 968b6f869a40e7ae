import type { ReactNode } from 'react';
import { View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { size, space, themedStyles } from '../Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  /** Held by the owner, so that it can unfold a field that has an error. */
  open: boolean;
  onToggle: (open: boolean) => void;
  children: ReactNode;
}

export function Fold({ title, open, onToggle, children }: Props) {
  const styles = useStyles();
  return (
    <View>
      <Tappable aria-expanded={open} onPress={() => onToggle(!open)} style={styles.head}>
        <AppText variant={open ? 'strong' : 'body'} style={styles.title}>
          {title}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="outline" />
      </Tappable>
      <Collapsible collapsed={!open} duration={180} renderChildrenCollapsed={false}>
        {children}
      </Collapsible>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  head: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  title: { flex: 1 },
}));
