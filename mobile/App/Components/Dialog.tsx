import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { corner, raised, space, themedStyles } from '../Theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Stacked above the button that dismisses. */
  actions?: ActionButtonProps[];
  dismissLabel?: string;
  onDismiss: () => void;
}

export function Dialog({
  visible,
  title,
  message,
  children,
  actions,
  dismissLabel,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      visible={visible}
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onDismiss()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.sheet}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText tone="muted">{message}</AppText>}
            {children}
            <View style={styles.actions}>
              {actions?.map(action => (
                <ActionButton key={action.label} {...action} />
              ))}
              <ActionButton
                look="outlined"
                label={dismissLabel ?? t('common.cancel')}
                onPress={onDismiss}
              />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.scrim,
  },
  sheet: {
    ...raised,
    width: '88%',
    maxWidth: 420,
    maxHeight: '86%',
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  content: { gap: space.m, padding: space.l },
  actions: { gap: space.s, paddingTop: space.s },
}));
