import { DAY, MINUTE } from '@sensor-companion/core/time';
import { useMemo } from 'react';
import { useChartView } from '../../Components/Charts/useChartView';
import { useNow } from '../../Stores/useNow';

/** The window moves a whole bucket at a time, so the chart never shimmers. */
const STEP_MS = 5 * MINUTE;
/** Room after the present, so that the newest point is not cut by the edge. */
const MARGIN = 1 / 72;

/** The start of this minute: a chart is not redrawn for less. */
export const useMinute = (): number => Math.floor(useNow() / MINUTE) * MINUTE;

/** The last day, or any other length, up to now. */
export function useRecentView(lengthMs = DAY) {
  const now = useMinute();
  const end = (Math.floor(now / STEP_MS) + 1) * STEP_MS;
  const range = useMemo(
    () => ({ from: end - lengthMs, to: end + Math.round(lengthMs * MARGIN) }),
    [end, lengthMs],
  );
  return useChartView(range, range, now);
}
