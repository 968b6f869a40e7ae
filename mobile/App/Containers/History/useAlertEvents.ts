import type { Sensor } from '@sensor-companion/core/model';
import { createAlertWording } from '@sensor-companion/core/rules';
import { ruleOf } from '@sensor-companion/core/sensorTypes';
import type { TimeRange } from '@sensor-companion/core/time';
import { useMemo } from 'react';
import { timeWords } from '../../Localization/timeWords';
import { useNotificationPages } from '../../Stores/Events';
import type { HistoryEvent } from '../Charts/events';
import { useWording } from '../SensorPanels/useWording';

export function useAlertEvents(sensor: Sensor, range: TimeRange, isShown: boolean) {
  const { format, now } = useWording();
  const word = useMemo(() => createAlertWording(format), [format]);
  const pages = useNotificationPages(sensor.id, range, isShown);
  const items = pages.items.map((notification): HistoryEvent => {
    const at = Date.parse(notification.at);
    const describe = () => {
      const rule = ruleOf(sensor.type, notification.event);
      const alert = { ...notification, at, message: notification.messageKey };
      return {
        icon: 'bell-outline',
        title: (rule && word(rule, alert, format.unitOf(sensor))) ?? notification.message,
        detail: timeWords(format, now).moment(at),
      };
    };
    return { key: notification.id, from: at, to: at, describe };
  });
  return { ...pages, items };
}
