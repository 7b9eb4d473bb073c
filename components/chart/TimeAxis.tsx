import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeContext } from '@/locales/times';

import { Note } from '../kit/Note';
import { ems, useLayout, usePalette } from '../kit/theme';
import { timeMarks } from './axes';

const LINE_HEIGHT = 18;
/** The widest label, "12 PM", in line heights. */
const LABEL_WIDTH = 2.5;
/** How far the last label may reach into the page's margin. */
const OVERHANG = 16;

interface TimeAxisProps {
  hours: readonly number[];
  times: TimeContext;
}

export const TimeAxis = memo(function TimeAxis({ hours, times }: TimeAxisProps): ReactNode {
  const { muted } = usePalette();
  const { fontScale } = useLayout();
  // The row's height tells how large the user's text is, which a browser does not otherwise say.
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const slot = width / hours.length;
  const labelWidth = LABEL_WIDTH * height;
  const nudge = (index: number): number =>
    Math.min(0, width + OVERHANG - (index + 0.5) * slot - labelWidth / 2);

  return (
    <View
      style={[styles.axis, { height: ems(LINE_HEIGHT, fontScale) }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 &&
        timeMarks(hours, labelWidth / slot, times).map(({ index, label }) => (
          <View
            key={index}
            style={[styles.mark, { left: (index + 0.5) * slot - labelWidth / 2, width: labelWidth }]}
          >
            <View style={[styles.tick, { backgroundColor: muted }]} />
            <Note numberOfLines={1} style={{ left: nudge(index) }}>
              {label}
            </Note>
          </View>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { marginBottom: 6 },
  mark: { position: 'absolute', alignItems: 'center', gap: 2 },
  tick: { width: 1, height: 4 },
});
