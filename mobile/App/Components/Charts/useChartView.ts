import type { TimeRange } from '@sensor-companion/core/time';
import { useMemo, useState } from 'react';
import { isSameRange, keepWithin } from '../../Helpers/Charts/zoom';
import type { ChartView } from './types';

interface Zoom {
  range: TimeRange;
  focus?: ChartView['focus'];
}

/** Shows `home` until a gesture or `focusOn` moves away from it. */
export function useChartView(home: TimeRange, bounds: TimeRange, now: number) {
  const [zoom, setZoom] = useState<Zoom>();
  return useMemo(
    () => ({
      range: zoom?.range ?? home,
      bounds,
      now,
      zoomed: zoom !== undefined,
      focus: zoom?.focus,
      show: (range: TimeRange) => setZoom(isSameRange(range, home) ? undefined : { range }),
      reset: () => setZoom(undefined),
      focusOn: (range: TimeRange, at: number) =>
        setZoom({ range: keepWithin(range, bounds), focus: { at } }),
    }),
    [zoom, home, bounds, now],
  );
}
