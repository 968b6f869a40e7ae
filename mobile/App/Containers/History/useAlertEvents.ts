import { createAlertWording } from '@sensor-companion/core/rules';
import { ruleOf } from '@sensor-companion/core/sensorTypes';
import { useMemo } from 'react';
import { timeWords } from '../../Localization/timeWords';
import { useNotificationPages } from '../../Stores/Events';
import type { HistoryEvent, UseEvents } from '../Charts/events';
import { useWording } from '../SensorPanels/useWording';

export const useAlertEvents: UseEvents = (sensor, range) => {
  const { format, now } = useWording();
  const word = useMemo(() => createAlertWording(format), [format]);
  const pages = useNotificationPages(sensor.id, range);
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
};
