import type { Sensor } from '@sensor-companion/core/model';
import { leftBehindRule, standingAt } from '@sensor-companion/core/sensorTypes';
import { useLinkStatus } from '../../../Stores/Bluetooth';
import type { Headline, SensorPanel, Wording } from '../SensorPanel';
import { contactOf } from '../shared/contact';
import { alertsOn } from '../shared/wording';
import { finderCharts } from './charts';
import { FinderControls } from './FinderControls';

function headline(sensor: Sensor, { t, now }: Wording): Headline {
  const standing = standingAt(contactOf(sensor, leftBehindRule), now);
  if (standing === 'unwatched') {
    return {
      text: t(sensor.state === 'disconnected' ? 'finder.notWatched' : 'finder.searching'),
      tone: 'muted',
    };
  }
  return standing === 'inRange'
    ? { text: t('finder.inRange') }
    : { text: t('finder.outOfRange'), tone: 'bad' };
}

export const finderPanel: SensorPanel = {
  ...finderCharts,
  headline,

  /** This phone's last word stays fresh for minutes, but is worthless once it cannot listen. */
  useHeadline(sensor, { t }) {
    const isDeaf = useLinkStatus(sensor.id)?.contact === 'cannotMonitor';
    return isDeaf && sensor.state === 'disconnected'
      ? { text: t('finder.cannotMonitor'), tone: 'muted' }
      : undefined;
  },

  Controls: FinderControls,
  setupSentence: (settings, { t }) =>
    t(alertsOn(settings, leftBehindRule) ? 'finder.sentence' : 'finder.sentenceRingOnly'),
  presetDetail: (settings, { t }) =>
    t(alertsOn(settings, leftBehindRule) ? 'finder.tile.alerts' : 'finder.tile.quiet'),
};
