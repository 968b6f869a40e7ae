import { lostWhileArmedRule, movementRule, standingAt } from '@sensor-companion/core/sensorTypes';
import { ruleStateOf } from '@sensor-companion/core/rules';
import { MINUTE } from '@sensor-companion/core/time';
import type { SensorPanel } from '../SensorPanel';
import { contactOf } from '../shared/contact';
import { alertsOn, whenText } from '../shared/wording';
import { motionCharts } from './charts';
import { MotionControls } from './MotionControls';

/** How long the card keeps showing a movement that raised an alert. */
const MOVEMENT_SHOWN = 15 * MINUTE;

export const motionPanel: SensorPanel = {
  ...motionCharts,
  headline(sensor, wording) {
    const { t, now } = wording;
    if (sensor.config.armed !== true) {
      return { text: t('motion.disarmed'), tone: 'muted' };
    }
    const movedAt = ruleStateOf(sensor.ruleStates, movementRule)?.alertedAt ?? 0;
    const isLost = standingAt(contactOf(sensor, lostWhileArmedRule), now) === 'outOfRange';
    const moved =
      now - movedAt < MOVEMENT_SHOWN && t('motion.moved', { when: whenText(movedAt, wording) });
    const warning = isLost ? t('motion.noContact') : moved;
    return warning
      ? { text: t('motion.guarding'), tone: 'bad', status: { text: warning, tone: 'bad' } }
      : { text: t('motion.guarding') };
  },

  Controls: MotionControls,

  setupSentence(settings, { t }) {
    const onLoss = alertsOn(settings, lostWhileArmedRule);
    if (alertsOn(settings, movementRule)) {
      return t(onLoss ? 'motion.sentence.both' : 'motion.sentence.movement');
    }
    return t(onLoss ? 'motion.sentence.loss' : 'motion.sentence.none');
  },

  presetDetail(settings, { t }) {
    if (alertsOn(settings, lostWhileArmedRule)) {
      return t('motion.tile.loss');
    }
    return t(settings.soundAlerts ? 'motion.tile.loud' : 'motion.tile.quiet');
  },
};
