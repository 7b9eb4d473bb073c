import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Measure } from '@/domain/forecast';
import type { Location } from '@/domain/location';
import type { Measurement } from '@/domain/numbers';
import { BLEND_RANGE_KM, isStaleReport, reportTime, type Station } from '@/domain/station';
import { counterpart, isSuspect } from '@/domain/stationComparison';
import type { Units } from '@/domain/units';
import { formatAge } from '@/locales/times';
import {
  dotted,
  formatDistance,
  formatIndex,
  formatNumber,
  formatPercent,
  formatPressure,
  formatRain,
  formatSpeed,
  formatTemp,
  formatWind,
} from '@/locales/values';
import { useNow } from '@/stores/clock';
import { forecasts } from '@/stores/forecasts';

import { Fact } from '../kit/Fact';
import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { useUnits } from '../kit/useWording';

const TILES = [
  ['tempC', 'measure.temperature', formatTemp],
  ['rh', 'measure.humidity', formatPercent],
  ['windMs', 'measure.wind', formatSpeed],
  ['gustMs', 'station.gusts', formatSpeed],
  ['pressureHpa', 'measure.pressure', formatPressure],
  ['dewC', 'measure.dewPoint', formatTemp],
  ['uv', 'measure.uv', formatIndex],
] as const;

type Format = (value: Measurement, units: Units) => string;

/** Each reading beside what the agency has for the nearest place. */
export function StationReadings({ station, place }: { station: Station; place?: Location }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const now = useNow();
  const snapshot = forecasts.use(place?.id ?? '').data;
  const { reading, pm25, rain24hMm } = station.report;
  if (!reading && !pm25) return null;
  const old = isStaleReport(reportTime(station.report), now);

  function comparison(measure: Measure, format: Format): string | null {
    const other = snapshot && !old && counterpart(measure, snapshot, now);
    if (!other) return null;
    return dotted(
      t(`station.counterpart.${other.origin}`, { value: format(other.value, units) }),
      isSuspect(measure, reading?.[measure] ?? null, other.value) && t('station.suspect'),
    );
  }

  const tile = { size: 'value', style: styles.tile } as const;
  return (
    <Section title={t(old ? 'station.oldReadings' : 'station.readings')} testID="station-readings">
      <View style={styles.tiles}>
        {reading &&
          TILES.filter(([measure]) => measure !== 'uv' || reading.uv !== null).map(
            ([measure, name, format]) => (
              <Fact
                key={measure}
                {...tile}
                name={t(name)}
                value={measure === 'windMs' ? formatWind(reading, units) : format(reading[measure], units)}
                note={comparison(measure, format)}
              />
            ),
          )}
        {rain24hMm !== null && (
          <Fact {...tile} name={t('station.rain')} value={formatRain(rain24hMm, units)} />
        )}
        {pm25 && (
          <Fact
            {...tile}
            name={t('station.pm25')}
            value={t('station.pm25Value', { value: formatNumber(pm25.microgramsPerM3) })}
            note={dotted(
              t(`station.pm25Basis.${pm25.basis}`),
              isStaleReport(pm25.time, now) && formatAge(pm25.time, now),
            )}
          />
        )}
      </View>
      {!old && (snapshot || !place) && (
        <Note>
          {place
            ? t('station.comparedWith', { place: place.name })
            : t('station.noComparison', { range: formatDistance(BLEND_RANGE_KM, units) })}
        </Note>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 18, paddingVertical: 4 },
  tile: { minWidth: '50%', maxWidth: '100%', paddingRight: 8 },
});
