import { SECOND } from '@sensor-companion/core/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../Components/ActionButton';
import { AppText } from '../../../Components/AppText';
import { Notice } from '../../../Components/Notice';
import { Page } from '../../../Components/Page';
import { useFormat } from '../../../Localization/FormatContext';
import { useRingingAlarm } from '../../../Stores/Behaviours';
import { useSensor } from '../../../Stores/Sensors';
import { useNow } from '../../../Stores/useNow';
import type { ScreenProps } from '../../Root/routes';

export function AlarmScreen({ navigation }: ScreenProps<'Alarm'>) {
  const { t } = useTranslation();
  const time = useFormat().date(useNow(SECOND), 'time');
  const alarm = useRingingAlarm();
  const sensor = useSensor(alarm?.sensorId ?? '');
  const isOver = alarm === undefined;

  // It can also be stopped from its notification.
  useEffect(() => {
    if (isOver) {
      navigation.goBack();
    }
  }, [isOver, navigation]);

  return (
    <Page
      title={sensor?.name ?? ''}
      footer={<ActionButton label={t('sleep.stopAlarm')} onPress={() => alarm?.stop()} />}
    >
      <Notice icon="alarm" title={t('sleep.alarmTitle')}>
        <AppText variant="headline">{time}</AppText>
      </Notice>
    </Page>
  );
}
