import Previous from '@material-design-icons/svg/filled/chevron_left.svg';
import Next from '@material-design-icons/svg/filled/chevron_right.svg';
import Close from '@material-design-icons/svg/filled/close.svg';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { onDismiss, takeFocus } from '@/device/panel';
import type { MapFeature } from '@/domain/features';
import type { Location } from '@/domain/location';
import { formatKind, formatTitle } from '@/locales/features';
import { dotted, formatNumber } from '@/locales/values';

import { IconButton } from '../kit/Icon';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { useLayout, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { FeatureDetails } from './FeatureDetails';
import { useDragToClose } from './useDragToClose';

export interface FeatureSheetProps {
  /** Those that overlap, smallest first. */
  features: readonly MapFeature[];
  index: number;
  /** A step keeps the list. Following a perimeter to its incident can add to it. */
  onChange(index: number, features: readonly MapFeature[]): void;
  place: Location;
  onClose(): void;
  /** Bound the height here or in the parent; the details scroll. */
  style?: StyleProp<ViewStyle>;
}

export function FeatureSheet({
  features,
  index,
  onChange,
  place,
  onClose,
  style,
}: FeatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { page, ink, muted } = usePalette();
  const { gutter } = useLayout();
  const { offset, handlers } = useDragToClose(onClose);
  const heading = useRef<View>(null);
  const focused = useIsFocused();

  useEffect(() => (focused ? onDismiss(onClose) : undefined), [focused, onClose]);
  useEffect(() => (heading.current ? takeFocus(heading.current) : undefined), []);

  const feature = features[index];
  if (!feature) return null;

  const total = features.length;
  const step = (by: number): void => onChange((index + by + total) % total, features);
  const show = (other: MapFeature): void => {
    const at = features.findIndex(({ id }) => id === other.id);
    if (at < 0) onChange(total, [...features, other]);
    else onChange(at, features);
  };
  const position =
    total > 1 && t('records.sheet.position', { at: formatNumber(index + 1), total: formatNumber(total) });

  return (
    <Animated.View
      role="dialog"
      aria-label={formatTitle(feature)}
      testID="feature-sheet"
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        { backgroundColor: page, borderColor: ink, transform: [{ translateY: offset }] },
        style,
      ]}
    >
      <View
        {...handlers}
        testID="sheet-handle"
        style={[styles.top, { paddingLeft: gutter, paddingRight: gutter - 12 }]}
      >
        <View style={[styles.grip, { backgroundColor: muted }]} />
        <View ref={heading} accessible tabIndex={-1} aria-live="polite" style={styles.kind}>
          <Line>
            <Txt size="caption">{dotted(formatKind(feature), position)}</Txt>
            {feature.origin === 'sample' && <Tag>{t('sample')}</Tag>}
          </Line>
        </View>
        {total > 1 && (
          <>
            <IconButton glyph={Previous} label={t('records.sheet.previous')} onPress={() => step(-1)} />
            <IconButton glyph={Next} label={t('records.sheet.next')} onPress={() => step(1)} />
          </>
        )}
        <IconButton glyph={Close} size={24} label={t('close')} onPress={onClose} />
      </View>
      <ScrollView key={feature.id} contentContainerStyle={[styles.details, { paddingHorizontal: gutter }]}>
        <FeatureDetails feature={feature} place={place} onShow={show} />
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopWidth: 1 },
  top: { flexDirection: 'row', alignItems: 'center', paddingTop: 10, userSelect: 'none' },
  grip: { position: 'absolute', top: 6, left: '50%', marginLeft: -18, width: 36, height: 3 },
  kind: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  details: { paddingBottom: 20, gap: 16 },
});
