import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPlot, type Plot } from '../../Helpers/Charts/plot';
import { textWidth } from '../../Helpers/Charts/textWidth';
import { space } from '../../Theme';
import { useLabelSize } from './ChartLabel';
import { Cursor } from './Cursor';
import { Guides, ValueGrid } from './FixedLayer';
import { MovingLayer } from './MovingLayer';
import type { AxisLabel, ChartView, Drawing } from './types';
import { useChartControl } from './useChartControl';
import { useTouch } from './useTouch';

interface Props {
  view: ChartView;
  width: number;
  height: number;
  /** The part of the heading that the readout covers. */
  readoutWidth: number;
  readoutHeight: number;
  axis: AxisLabel[];
  summary: string;
  draw(plot: Plot): Drawing;
}

export const PlotArea = memo(function PlotAreaOf(props: Props) {
  const { view, width, height, axis, summary, draw } = props;
  const readoutRoom = { width: props.readoutWidth, height: props.readoutHeight };
  const fontSize = useLabelSize();
  const gutter = Math.max(0, ...axis.map(({ text }) => textWidth(text, fontSize) + space.s));
  const { from, to } = view.range;
  const plot = useMemo(
    () => createPlot({ from, to }, width - gutter, height, fontSize),
    [from, to, width, gutter, height, fontSize],
  );
  const drawing = useMemo(() => draw(plot), [draw, plot]);
  const stops = useMemo(
    () => drawing.stops.filter(({ x }) => x >= 0 && x <= plot.width).sort((a, b) => a.x - b.x),
    [drawing, plot],
  );
  const stopXs = useMemo(() => stops.map(stop => stop.x), [stops]);
  const control = useChartControl(view, plot, stopXs);
  const touch = useTouch(control, view.zoomed);

  return (
    <View style={[styles.area, { marginLeft: gutter }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ValueGrid plot={plot} axis={axis} gutter={gutter} />
        <View style={styles.window}>
          {/* A new range mounts unstretched, in the same frame as its marks. */}
          <MovingLayer
            key={`${from}-${to}`}
            plot={plot}
            drawing={drawing}
            wanted={control.wanted}
          />
        </View>
        {drawing.guides && <Guides plot={plot} guides={drawing.guides} />}
      </View>
      <Cursor {...{ plot, gutter, readoutRoom, stops, summary, control, touch }} />
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1 },
  window: { flex: 1, overflow: 'hidden' },
});
