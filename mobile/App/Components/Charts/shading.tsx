import type { TimeRange } from '@sensor-companion/core/time';
import { Path } from 'react-native-svg';
import { extentOf, overlaps, type Plot } from '../../Helpers/Charts/plot';
import { box } from '../../Helpers/Charts/shapes';
import { lineHeightOf } from './ChartLabel';
import type { Note } from './types';

/** Stretches of time with something in common: no data, armed, a wake window. */
export interface Shade {
  spans: TimeRange[];
  label: string;
  color: string;
}

export function drawShade(plot: Plot, shade: Shade, labelAt: 'top' | 'middle') {
  const extents = shade.spans
    .filter(span => overlaps(span, plot.range))
    .map(span => extentOf(plot, span, 1.5));
  const y = labelAt === 'top' ? lineHeightOf(plot.fontSize) / 2 + 1 : plot.height / 2;
  const d = extents.map(({ left, width }) => box(left, 0, width, plot.y(0))).join('');
  return {
    mark: <Path testID="shade" d={d} fill={shade.color} />,
    notes: extents
      .filter(({ width }) => width > plot.fontSize * 2)
      .map(({ centre, width }): Note => ({ x: centre, y, room: width, text: shade.label })),
  };
}
