import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../Components/Dialog';

/** Asks before the screen is left by any way: the back button, a swipe or Android's back. */
export function LeaveGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  function discard() {
    setLeaving(null);
    if (leaving) {
      navigation.dispatch(leaving);
    }
  }

  return (
    <Dialog
      visible={leaving !== null}
      title={t('settings.leave.title')}
      message={t('settings.leave.message')}
      actions={[{ label: t('settings.leave.discard'), look: 'danger', onPress: discard }]}
      dismissLabel={t('settings.leave.stay')}
      onDismiss={() => setLeaving(null)}
    />
  );
}
