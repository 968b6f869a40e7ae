import type { Sensor } from '@sensor-companion/core/model';
import { panelOf } from '.';
import type { Headline, Wording } from './SensorPanel';

const useNone = () => undefined;

/** Each type brings its own hooks, so key the caller by the sensor's type. */
export function useHeadline(sensor: Sensor, wording: Wording): Headline {
  const { headline, useHeadline: useOwn = useNone } = panelOf(sensor.type);
  return useOwn(sensor, wording) ?? headline(sensor, wording);
}
