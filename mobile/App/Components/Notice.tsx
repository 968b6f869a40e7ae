import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles, useIsTextLarge } from '../Theme';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

interface Props {
  icon: string;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Notice({ icon, title, message, children }: Props) {
  const styles = useStyles();
  // Large words need the picture's room.
  const isLarge = useIsTextLarge();
  return (
    <View style={[styles.notice, isLarge && styles.tight]}>
      {!isLarge && (
        <View style={styles.halo}>
          <IconDisc icon={icon} diameter={72} fill="accent" tone="onAccent" />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="heading" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" centered style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    paddingVertical: space.xl,
  },
  tight: { paddingVertical: 0 },
  halo: { padding: space.m, borderRadius: corner.round, backgroundColor: palette.accentWash },
  message: { width: '100%', maxWidth: 420 },
}));
