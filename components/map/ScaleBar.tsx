import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { kmPerPoint, roundLength, type Viewpoint } from '@/domain/mapView';
import { shownDistance } from '@/domain/units';
import { formatDistance } from '@/locales/values';

import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useUnits } from '../kit/useWording';

const LONGEST = 110;

export function ScaleBar({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { t } = useTranslation();
  const { page, ink } = usePalette();
  const units = useUnits();
  const perKm = shownDistance(1, units);
  const km = roundLength(LONGEST * kmPerPoint(viewpoint) * perKm) / perKm;
  const distance = formatDistance(km, units);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance })}
      style={[styles.scale, { backgroundColor: page }]}
    >
      <Txt size="fine">{distance}</Txt>
      <View style={{ width: km / kmPerPoint(viewpoint), height: 2, backgroundColor: ink }} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 5,
    pointerEvents: 'none',
  },
});
