import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../Theme';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** Stays between the top bar and the content: banners, a step bar. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  /** Uses a tablet's width, for charts and cards. */
  wide?: boolean;
  /** The content is a list that scrolls and pads itself. */
  ownsScrolling?: boolean;
  children: ReactNode;
}

/** The frame of every screen. */
export function Page({ header, footer, wide, ownsScrolling, children, ...topBar }: Props) {
  const styles = useStyles();
  const column = [styles.column, wide && styles.wide];
  return (
    // Android draws edge to edge, so it no longer makes room for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TopBar {...topBar} />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
        {header}
        {ownsScrolling ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
  wide: { maxWidth: size.wideWidth },
  content: { flexGrow: 1, gap: space.m, padding: space.m },
  footer: { gap: space.s, padding: space.m, paddingTop: space.s },
}));
