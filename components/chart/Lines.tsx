import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import type { Measurement } from '@/domain/numbers';

import { usePalette } from '../kit/theme';
import { axisRange, type ValueAxis } from './axes';

export interface Plotted {
  /** One for each hour; an unknown one leaves a gap. */
  values: readonly Measurement[];
  /** A second, dashed line. */
  secondary?: readonly Measurement[];
  axis: ValueAxis;
}

// What chart-kit keeps around its plot when it has no labels. Ours are text, so that they follow the text size.
const KIT_MARGIN = { top: 16, right: 18, bottom: 12, left: 10 };
const SEE_THROUGH = { background: 'transparent', plotBackground: 'transparent' };
export const DASHES = [2, 5];

/** Fills `width` by `height`, with each hour's value at the middle of that hour's column. */
export const Lines = memo(function Lines({
  values,
  secondary,
  axis,
  width,
  height,
}: Plotted & { width: number; height: number }): ReactNode {
  const { ink, muted, faint } = usePalette();
  const slot = width / values.length;
  const data = values.map((value, hour) => ({ hour, value, secondary: secondary?.[hour] ?? null }));
  const ruled = axis.rows.map((_, row) => axis.first + (axis.banded ? row - 0.5 : row) * axis.step);

  return (
    <View style={[styles.lines, { left: slot / 2 - KIT_MARGIN.left }]} testID="chart-lines">
      <LineChart
        data={data}
        xKey="hour"
        series={[
          { yKey: 'secondary', color: muted, strokeWidth: 2, strokeDasharray: DASHES },
          { yKey: 'value', color: ink, strokeWidth: 2 },
        ]}
        width={width - slot + KIT_MARGIN.left + KIT_MARGIN.right}
        height={height + KIT_MARGIN.top + KIT_MARGIN.bottom}
        yDomain={axisRange(axis)}
        referenceLines={ruled.map((y) => ({ y, color: faint, opacity: 1, strokeWidth: 1 }))}
        theme={SEE_THROUGH}
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatYLabel={() => ''}
        // A value between two gaps has no line to show it.
        renderDot={({ seriesKey, dataIndex, x, y, color }) => {
          const line = seriesKey === 'value' ? values : secondary;
          const alone = (line?.[dataIndex - 1] ?? line?.[dataIndex + 1] ?? null) === null;
          return alone && <Circle cx={x} cy={y} r={2.5} fill={color} />;
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { position: 'absolute', top: -KIT_MARGIN.top, pointerEvents: 'none' },
});
