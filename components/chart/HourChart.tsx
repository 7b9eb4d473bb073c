import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import type { TimeContext } from '@/locales/times';

import { Note } from '../kit/Note';
import { Cursor } from './Cursor';
import { Lines, type Plotted } from './Lines';
import { sliderProps } from './sliderProps';
import { TimeAxis } from './TimeAxis';
import { useScrub } from './useScrub';

interface HourChartProps {
  /** What a screen reader calls the chart, and says for the selected hour. */
  label: string;
  reading: string;
  /** The start of each hour. Keep this and `plotted` the same between renders, or a scrub redraws the lines. */
  hours: readonly number[];
  plotted: Plotted;
  times: TimeContext;
  selected: number;
  onSelect(time: number): void;
  height: number;
  /** Drawn behind the lines and under them. Each hour has an equal share of the width. */
  backdrop?: ReactNode;
  strip?: ReactNode;
}

/** A line over hours, with a scrubber for touch, mouse, keyboard and screen reader. */
export function HourChart(props: HourChartProps): ReactNode {
  const { label, reading, hours, plotted, times, selected, onSelect, backdrop, strip } = props;
  const [{ width, height }, setPlot] = useState({ width: 0, height: 0 });
  const [labelsHeight, setLabelsHeight] = useState(props.height);
  const select = useCallback((index: number) => onSelect(hours[index] ?? 0), [hours, onSelect]);
  const { gesture, cursor } = useScrub(hours.length, width, selected, select);

  return (
    <View
      {...sliderProps(hours.length, selected, select)}
      aria-label={label}
      aria-valuetext={reading}
      style={styles.chart}
    >
      <View
        aria-hidden
        style={[styles.labels, { minHeight: props.height }]}
        onLayout={({ nativeEvent }) => setLabelsHeight(nativeEvent.layout.height)}
      >
        {plotted.axis.rows.map((row) => (
          <Note key={row.label} color={row.color}>
            {row.label}
          </Note>
        ))}
      </View>
      <GestureHandlerRootView aria-hidden style={styles.scrubbed}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={styles.pointer}>
            <View
              testID="chart-plot"
              style={{ height: labelsHeight }}
              onLayout={({ nativeEvent }) => setPlot(nativeEvent.layout)}
            >
              {backdrop}
              {width > 0 && <Lines {...plotted} width={width} height={height} />}
              {width > 0 && <Cursor {...plotted} index={cursor} width={width} height={height} />}
            </View>
            {strip}
            <TimeAxis hours={hours} times={times} />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, outlineOffset: 6 },
  labels: { flexDirection: 'column-reverse', justifyContent: 'space-around' },
  scrubbed: { flex: 1 },
  pointer: { cursor: 'pointer' },
});
