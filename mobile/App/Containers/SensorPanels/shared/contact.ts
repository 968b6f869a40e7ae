import type { Sensor } from '@sensor-companion/core/model';
import { ruleStateOf, type Rule } from '@sensor-companion/core/rules';
import {
  noteWord,
  NO_CONTACT_YET,
  PRESENCE_INTERVAL_SEC,
  type ContactState,
} from '@sensor-companion/core/sensorTypes';

/** The server's view of who hears the sensor, with this phone's newest word on top. */
export function contactOf<Config>(sensor: Sensor, rule: Rule<ContactState, Config>): ContactState {
  const stored = ruleStateOf(sensor.ruleStates, rule) ?? NO_CONTACT_YET;
  const { presence } = sensor.latest;
  const newest = presence && {
    ...presence,
    at: Date.parse(presence.at),
    intervalSec: PRESENCE_INTERVAL_SEC,
  };
  return (newest && noteWord(stored, newest)?.state) ?? stored;
}
