import type { FireHour } from '@/domain/fire/hours';
import { type Display, shownStep, type SteppedDriver } from '@/domain/fire/steps';
import type { Measurement } from '@/domain/numbers';
import { shownRain, shownTemp, shownWind, type Units, usesImperial } from '@/domain/units';

import { t } from './i18n';
import { dotted } from './values';

export interface PointsRow {
  /** "Humidity 9%" */
  name: string;
  /** Why it earns what it does: "under 15%". */
  reason: string;
  /** Null where the input is unknown, and so adds nothing. */
  points: Measurement;
}

type WordedDisplay = Display & { word(value: number): string };

function displays(units: Units): Record<SteppedDriver, WordedDisplay> {
  const whole = { decimals: 0, fineDecimals: 1 };
  const [rainUnit, rainDecimals] = usesImperial(units) ? (['in', 2] as const) : (['mm', 1] as const);
  return {
    humidity: { ...whole, convert: (rh) => rh, word: (value) => t('percent', { value }) },
    wind: {
      ...whole,
      convert: (ms) => shownWind(ms, units),
      word: (value) => t('amount', { value, unit: t(`unit.${units.windUnit}`) }),
    },
    temperature: {
      ...whole,
      convert: (celsius) => shownTemp(celsius, units),
      word: (value) => t('degrees', { value }),
    },
    rain: {
      decimals: rainDecimals,
      fineDecimals: rainDecimals,
      convert: (mm) => shownRain(mm, units),
      word: (value) => t('amount', { value, unit: t(`unit.${rainUnit}`) }),
    },
  };
}

const RAIN_HOURS = 24;

/** One row for each input of the score. With the last one, which is the floor at 0, they add up to it. */
export function pointsRows(hour: FireHour, units: Units): PointsRow[] {
  const { model, inputs, estimated, gusting, rainHoursKnown } = hour;
  if (!model) return [];
  const display = displays(units);

  const row = (driver: SteppedDriver, si: Measurement, caveat: string | false): PointsRow => {
    if (si === null)
      return { name: t(`fireDetail.driver.${driver}`), reason: t('fireDetail.notKnown'), points: null };
    const points = model.points[driver];
    const { word } = display[driver];
    const { value, from, under } = shownStep(driver, si, points, display[driver]);
    // Humidity scores by being low, the others by being high; with no points, name the limit that was missed.
    const limit = (driver === 'humidity' ? (under ?? from) : (from ?? under)) ?? value;
    const name = driver === 'wind' && gusting ? 'gusts' : driver;
    return {
      name: t(`fireDetail.value.${name}`, { value: word(value) }),
      reason: dotted(
        t(value < limit ? 'fireDetail.under' : 'fireDetail.orMore', { limit: word(limit) }),
        caveat,
      ),
      points,
    };
  };
  const ifEstimated = (measure: FireHour['estimated'][number]): string | false =>
    estimated.includes(measure) && t('fireDetail.estimated');

  const rows = [
    row('humidity', inputs.rh, ifEstimated('rh')),
    row('wind', inputs.windMs, ifEstimated('windMs')),
    row('temperature', inputs.tempC, ifEstimated('tempC')),
    inputs.haines === null
      ? { name: t('fireDetail.driver.haines'), reason: t('fireDetail.notPublished'), points: null }
      : {
          name: t('fire.haines', { value: inputs.haines }),
          reason: t('fireDetail.hainesScale'),
          points: model.points.haines,
        },
    row(
      'rain',
      inputs.rainMm,
      rainHoursKnown < RAIN_HOURS && t('fireDetail.rainPartial', { hours: rainHoursKnown }),
    ),
  ];
  const raisedBy = model.score - rows.reduce((sum, { points }) => sum + (points ?? 0), 0);
  return raisedBy > 0
    ? [...rows, { name: t('fireDetail.floor'), reason: t('fireDetail.floorReason'), points: raisedBy }]
    : rows;
}

export function formatPoints(points: Measurement): string {
  if (points === null) return t('unknown');
  if (points === 0) return String(points);
  return t(points > 0 ? 'fireDetail.plus' : 'fireDetail.minus', { points: Math.abs(points) });
}
