import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { Press, type PressProps } from './Press';
import { usePalette } from './theme';

/** An imported SVG file, such as `@material-design-icons/svg/filled/flag.svg`. */
export type Glyph = FC<SvgProps>;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: string;
}

/** Decoration only: the words or the label beside it carry the meaning. */
export function Icon({ glyph: Drawing, size = 24, color }: IconProps): ReactNode {
  const { ink } = usePalette();
  return <Drawing width={size} height={size} fill={color ?? ink} aria-hidden style={styles.icon} />;
}

export function IconButton({ glyph, size = 28, color, style, ...press }: IconProps & PressProps): ReactNode {
  return (
    <Press {...press} style={[styles.button, style]}>
      <Icon glyph={glyph} size={size} color={color} />
    </Press>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  button: { alignItems: 'center' },
});
