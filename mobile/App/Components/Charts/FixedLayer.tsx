import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Plot } from '../../Helpers/Charts/plot';
import { space, usePalette } from '../../Theme';
import { ChartLabel, lineHeightOf } from './ChartLabel';
import type { AxisLabel, Guide } from './types';

const levelAt = (y: number, plot: Plot) => `M0 ${Math.round(y) + 0.5}H${plot.width}`;

interface GridProps {
  plot: Plot;
  axis: AxisLabel[];
  gutter: number;
}

/** Behind the marks: the value axis, which stands to the left of the plot, and its grid. */
export const ValueGrid = memo(function ValueGridOf({ plot, axis, gutter }: GridProps) {
  const palette = usePalette();
  const { fontSize } = plot;
  return axis.map(({ share, text, gridLine }) => (
    <Fragment key={share}>
      {gridLine && (
        <View
          style={[styles.grid, { top: Math.round(plot.y(share)), borderColor: palette.grid }]}
        />
      )}
      <ChartLabel
        text={text}
        fontSize={fontSize}
        color={palette.muted}
        style={{
          ...styles.value,
          left: -gutter,
          width: gutter - space.xs,
          top: plot.y(share) - lineHeightOf(fontSize) / 2,
        }}
      />
    </Fragment>
  ));
});

/** In front of the marks, so that a limit can be read wherever the line runs. */
export const Guides = memo(function GuidesOf({ plot, guides }: { plot: Plot; guides: Guide[] }) {
  const palette = usePalette();
  const lineHeight = lineHeightOf(plot.fontSize);
  return (
    <>
      <Svg width={plot.width} height={plot.height} style={StyleSheet.absoluteFill}>
        {guides.map(
          ({ y, tone, beyondAxis }) =>
            !beyondAxis && (
              <Path key={tone} d={levelAt(y, plot)} stroke={palette[tone]} strokeDasharray="4 4" />
            ),
        )}
      </Svg>
      {guides.map(({ y, label, tone, labelSide }) => {
        const top = labelSide === 'above' ? y - lineHeight - 1 : y + 2;
        return (
          <ChartLabel
            key={tone}
            text={label}
            fontSize={plot.fontSize}
            color={palette[tone]}
            style={{
              ...styles.guide,
              top: Math.max(-lineHeight / 2, Math.min(top, plot.height - lineHeight)),
              // Thin enough for a spike behind it to show.
              backgroundColor: `${palette.page}99`,
            }}
          />
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', left: 0, right: 0, borderTopWidth: 1 },
  value: { textAlign: 'right' },
  guide: { left: 0, paddingHorizontal: space.xs, borderRadius: space.xs },
});
