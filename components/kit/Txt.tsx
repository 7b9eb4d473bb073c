import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILY } from '@/device/font';

import { ems, TEXT_SIZE, type TextSize, usePalette } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface TxtProps extends TextProps {
  size?: TextSize;
  muted?: boolean;
  color?: string;
  centered?: boolean;
}

export function Txt({ size = 'body', muted, color, centered, style, ...text }: TxtProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(text.role === 'alert' && typeof text.children === 'string' && text.children);
  return (
    <Text
      // The hero is already four times the size of body text.
      maxFontSizeMultiplier={size === 'hero' ? 1.3 : undefined}
      {...text}
      style={[
        textStyles[size],
        { color: color ?? (muted ? palette.muted : palette.ink) },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

function sized(size: TextSize): TextStyle {
  const scalable = (points: number): number => (size === 'hero' ? points : ems(points));
  const points = TEXT_SIZE[size];
  return {
    fontFamily: FONT_FAMILY,
    fontSize: scalable(points),
    lineHeight: scalable(Math.round(points * (points > 30 ? 1.15 : 1.3))),
  };
}

export const textStyles = StyleSheet.create(
  Object.fromEntries(Object.keys(TEXT_SIZE).map((size) => [size, sized(size as TextSize)])) as Record<
    TextSize,
    TextStyle
  >,
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
