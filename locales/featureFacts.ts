import { aqiCategory } from '@/domain/air';
import { ACRES_PER_HECTARE, type FeatureKind, type FeatureProps, type MapFeature } from '@/domain/features';
import { type Measurement, roundTo } from '@/domain/numbers';
import { wallClock } from '@/domain/time';
import { shownDistance, type Units, usesImperial } from '@/domain/units';

import type { en } from './en';
import { t } from './i18n';
import { formatAge, formatDate, formatTime, type TimeContext } from './times';
import { dotted, formatNumber, formatPercent } from './values';

export interface FeatureFact {
  name: string;
  value: string;
  note?: string | null;
}

export interface FactContext {
  units: Units;
  times: TimeContext;
}

type Field = keyof typeof en.records.field;

function fact<T>(field: Field, value: T | null | undefined, word: (value: T) => string): FeatureFact {
  return { name: t(`records.field.${field}`), value: value == null ? t('records.notReported') : word(value) };
}

/** Small fires are reported in tenths or hundredths, which must not round to 0. */
function formatArea(value: number, unit: 'acres' | 'hectares'): string {
  const rounded = value < 1 ? Number(value.toPrecision(1)) : roundTo(value, value < 10 ? 1 : 0);
  return t(`records.${unit}`, {
    count: rounded,
    value: rounded < 10 ? String(rounded) : formatNumber(rounded),
  });
}

export const formatAcres = (acres: number): string => formatArea(acres, 'acres');

function size({ acres, mappedAcres }: FeatureProps, { units }: FactContext): FeatureFact {
  const hectares = acres != null && !usesImperial(units) && formatArea(acres / ACRES_PER_HECTARE, 'hectares');
  const mapped = mappedAcres != null && formatAcres(mappedAcres);
  const differs = mapped && mapped !== formatAcres(acres ?? 0) && t('records.mappedArea', { area: mapped });
  return { ...fact('size', acres, formatAcres), note: dotted(hectares, differs) || null };
}

/** 99.6 % is not yet all of it. */
export const formatContainment = (percent: number): string => formatPercent(Math.floor(percent));

function progress({ stage, containmentPct, active }: FeatureProps): FeatureFact[] {
  const staged = fact('stage', stage, (known) => t(`records.stage.${known}`));
  return [
    ...(stage ? [staged] : []),
    ...(stage && containmentPct == null ? [] : [fact('contained', containmentPct, formatContainment)]),
    ...(active === false && stage !== 'out' ? [fact('status', t('records.inactive'), String)] : []),
  ];
}

function moment(field: Field, time: Measurement | undefined, { times }: FactContext): FeatureFact {
  const worded = fact(field, time, (known) => formatDate(known, times));
  if (time == null) return worded;
  const clock = formatTime(time, times);
  const age = time <= times.now && formatAge(time, times.now);
  const thisYear = wallClock(time, times.zone).year === wallClock(times.now, times.zone).year;
  return thisYear
    ? { ...worded, value: t('records.dateAndTime', { date: worded.value, time: clock }), note: age || null }
    : { ...worded, note: dotted(clock, age) };
}

/** A calendar date is the same in every zone. */
const start = (field: Field, { detectedAt, dateOnly }: FeatureProps, context: FactContext): FeatureFact =>
  dateOnly
    ? fact(field, detectedAt, (date) => formatDate(date, { ...context.times, zone: 'UTC' }))
    : moment(field, detectedAt, context);

const cause = (props: FeatureProps): FeatureFact =>
  fact('cause', props.cause, (known) => t(`records.cause.${known}`));

const fireFacts = (props: FeatureProps, context: FactContext): FeatureFact[] => [
  size(props, context),
  ...progress(props),
  start('discovered', props, context),
  moment('updated', props.updatedAt, context),
  cause(props),
  fact('type', props.prescribed, (planned) => t(`records.type.${planned ? 'prescribed' : 'wild'}`)),
];

function pixel({ scanKm, trackKm }: FeatureProps, { units }: FactContext): FeatureFact {
  const side = (km: number): string => String(roundTo(shownDistance(km, units), 2));
  return fact('pixel', scanKm && trackKm ? { across: side(scanKm), along: side(trackKm) } : null, (sides) =>
    t('records.pixel', { ...sides, unit: t(usesImperial(units) ? 'unit.mi' : 'unit.km') }),
  );
}

const FACTS: Record<FeatureKind, (props: FeatureProps, context: FactContext) => FeatureFact[]> = {
  incident: fireFacts,
  perimeter: (props, context) => [...fireFacts(props, context), moment('mapped', props.mappedAt, context)],
  hotspot: (props, context) => [
    start('detected', props, context),
    fact('confidence', props.confidence, (rating) =>
      typeof rating === 'number' ? formatPercent(rating) : t(`records.confidence.${rating}`),
    ),
    fact('satellite', props.satellite, String),
    fact('power', props.powerMw, (power) =>
      t('records.megawatts', { value: formatNumber(power, power < 100 ? 1 : 0) }),
    ),
    pixel(props, context),
    ...(props.heatSource ? [fact('heatSource', t(`records.heatSource.${props.heatSource}`), String)] : []),
  ],
  smoke: (props, context) => [
    fact('density', props.density, (density) => t(`records.density.${density}`)),
    fact('satellite', props.satellite, String),
    start('validFrom', props, context),
    moment('validUntil', props.validUntil, context),
  ],
  burnScar: (props, context) => [
    fact('year', props.year, String),
    size(props, context),
    ...(props.detectedAt == null ? [] : [start('discovered', props, context)]),
    ...(props.cause ? [cause(props)] : []),
  ],
  lightning: (props, context) => [
    moment('time', props.detectedAt, context),
    fact('current', props.peakKiloamps, (current) => t('records.kiloamps', { value: formatNumber(current) })),
  ],
  aqi: (props, context) => [
    {
      ...fact('aqi', props.aqi, formatNumber),
      note: props.aqi == null ? null : t(`air.category.${aqiCategory(props.aqi)}`),
    },
    moment('time', props.detectedAt, context),
  ],
};

export const featureFacts = ({ kind, props }: MapFeature, context: FactContext): FeatureFact[] =>
  FACTS[kind](props, context);
