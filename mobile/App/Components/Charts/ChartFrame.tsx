import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Plot } from '../../Helpers/Charts/plot';
import { useFormat } from '../../Localization/FormatContext';
import { timeWords } from '../../Localization/timeWords';
import { space, useIsTextLarge, usePalette, useTextScale } from '../../Theme';
import { AppText } from '../AppText';
import { ChartAction } from './ChartAction';
import { lineHeightOf, useLabelSize } from './ChartLabel';
import { ChartNotice, IncompleteNote } from './ChartNotice';
import { Legend } from './Legend';
import { PlotArea } from './PlotArea';
import type { AxisLabel, ChartProps, Drawing, LegendEntry } from './types';

const HEADER_HEIGHT = 52;
/** On a tablet the plot grows with its width, up to this many times. */
const MOST_GROWTH = 1.4;
const PHONE_WIDTH = 480;
/** On a phone held sideways it shrinks, to leave this much for the bars and headings. */
const AROUND_PLOT = 245;
const LEAST_HEIGHT = 150;
const NOTICE_HEIGHT = 88;
const NO_AXIS: AxisLabel[] = [];

interface Props extends ChartProps {
  /** Of the plot, on a phone. */
  height: number;
  axis: AxisLabel[];
  /** Keep it the same while the data is: each new one redraws the SVG. */
  draw(plot: Plot): Drawing;
  /** What the data says, for a screen reader. */
  summary: string;
  /** Given when there is nothing to draw. */
  emptyText?: string;
  legend?: LegendEntry[];
  children?: ReactNode;
}

/** What all charts share: heading, axes, touch, speech, and the states without data. */
export function ChartFrame({ view, load, title, caption, emptyText, legend, ...chart }: Props) {
  const { t } = useTranslation();
  const { accentLine } = usePalette();
  const words = timeWords(useFormat(), view.now);
  const labelHeight = lineHeightOf(useLabelSize()) + space.xs;
  const [width, setWidth] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const [resetWidth, setResetWidth] = useState(0);
  const span = words.span(view.range);
  const isEmpty = emptyText !== undefined;
  // A plot that is mounted before there is anything to draw would only be rendered twice.
  const [hasPlot, setHasPlot] = useState(false);
  if (!hasPlot && !(isEmpty && load.state === 'loading')) {
    setHasPlot(true);
  }
  const textScale = useTextScale();
  // A button beside a large heading would break its words.
  const isTextLarge = useIsTextLarge();
  const grown = Math.min(
    chart.height * Math.max(1, width / PHONE_WIDTH),
    chart.height * MOST_GROWTH,
    Math.max(useWindowDimensions().height - AROUND_PLOT, Math.min(chart.height, LEAST_HEIGHT)),
  );
  const height = Math.round(Math.max(grown, isEmpty ? NOTICE_HEIGHT * textScale : 0));
  const action = view.zoomed ? (
    <View onLayout={event => setResetWidth(event.nativeEvent.layout.width)}>
      <ChartAction label={t('charts.resetZoom')} onPress={view.reset} />
    </View>
  ) : (
    chart.action
  );
  const finding = load.state === 'ready' || !isEmpty ? (emptyText ?? chart.summary) : '';

  return (
    <View testID="chart" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View
        style={styles.header}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <View style={styles.heading}>
          <AppText variant="smallStrong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {view.zoomed ? span : caption}
          </AppText>
        </View>
        {load.state === 'loading' && !isEmpty && (
          <ActivityIndicator aria-label={t('common.loading')} color={accentLine} />
        )}
        {!isTextLarge && action}
      </View>
      <View style={{ height: height + labelHeight }}>
        {width > 0 && hasPlot && (
          <PlotArea
            {...{ view, width, height }}
            readoutWidth={view.zoomed && !isTextLarge ? width - resetWidth - space.s : width}
            readoutHeight={headerHeight}
            axis={isEmpty ? NO_AXIS : chart.axis}
            draw={chart.draw}
            summary={`${title}, ${span}. ${finding}`}
          />
        )}
        {isEmpty && <ChartNotice load={load} emptyText={emptyText} height={height} />}
      </View>
      {!isEmpty && <IncompleteNote load={load} />}
      {isTextLarge && action && <View style={styles.actionBelow}>{action}</View>}
      {legend && <Legend entries={legend} />}
      {chart.children}
    </View>
  );
}

const styles = StyleSheet.create({
  actionBelow: { alignItems: 'center' },
  header: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.s },
  heading: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingBottom: space.s },
});
