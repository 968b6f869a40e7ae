import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, raised, size, space, themedStyles } from '../Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Message {
  text: string;
  failed?: boolean;
}

const SHOWN_MS = { done: 3000, failed: 7000 };

const ShowMessage = createContext<(message: Message) => void>(() => {});

/** Returns the function that drops a passing message from the top of the screen. */
export const useDropMessage = () => useContext(ShowMessage);

export function DropMessageHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + size.topBar + space.s;
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), SHOWN_MS[message.failed ? 'failed' : 'done']);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowMessage value={setMessage}>
      {children}
      <View role="status" style={[styles.layer, { top }]}>
        {message && (
          <Animated.View
            key={message.text}
            entering={FadeInUp.duration(180)}
            style={[styles.message, message.failed && styles.failed]}
          >
            <Icon name={message.failed ? 'alert-circle' : 'check-circle'} tone="onFill" />
            <AppText variant="small" tone="onFill" style={styles.text}>
              {message.text}
            </AppText>
          </Animated.View>
        )}
      </View>
    </ShowMessage>
  );
}

const useStyles = themedStyles(palette => ({
  layer: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: {
    ...raised,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s + space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.text,
  },
  failed: { backgroundColor: palette.bad },
  text: { flexShrink: 1 },
}));
