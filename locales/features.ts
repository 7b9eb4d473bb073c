import { isFire, type MapFeature, recordTime } from '@/domain/features';
import { centreOf, type Whereabouts } from '@/domain/features/geometry';
import { compassPoint } from '@/domain/geo';
import { DAY } from '@/domain/time';
import type { Units } from '@/domain/units';

import { type FactContext, featureFacts, formatAcres, formatContainment } from './featureFacts';
import { t } from './i18n';
import { formatAge } from './times';
import { dotted, formatDistance } from './values';

export function formatKind({ kind, props: { prescribed } }: MapFeature): string {
  if (kind === 'incident' && prescribed != null)
    return t(`records.kind.${prescribed ? 'prescribed' : 'wildfire'}`);
  if (kind === 'perimeter' && prescribed) return t('records.kind.prescribedPerimeter');
  return t(`records.kind.${kind === 'burnScar' && prescribed ? 'prescribedScar' : kind}`);
}

export function formatTitle({ kind, props: { name, near, density } }: MapFeature): string {
  if (kind === 'hotspot' || kind === 'lightning' || kind === 'aqi') return t(`records.title.${kind}`);
  if (kind !== 'smoke')
    return name ?? (near ? t('records.title.near', { town: near }) : t('records.title.unnamed'));
  return density
    ? t('records.title.smoke', { density: t(`records.density.${density}`) })
    : t('records.title.unratedSmoke');
}

/** The few values that tell features apart in a list. */
export function formatGist(feature: MapFeature, now: number): string {
  const { year, acres, stage, containmentPct, active, aqi } = feature.props;
  const contained =
    containmentPct != null && t('records.containedShare', { percent: formatContainment(containmentPct) });
  const time = feature.kind === 'burnScar' ? null : recordTime(feature);
  return dotted(
    year?.toString(),
    aqi != null && t('amount', { value: t('records.field.aqi'), unit: aqi }),
    acres != null && formatAcres(acres),
    stage ? t(`records.stage.${stage}`) : active === false ? t('records.inactive') : contained,
    time !== null && formatAge(time, now),
  );
}

/** Nearer than this, a direction means nothing. */
const SAME_SPOT_KM = 0.1;

const heading = ({ km, bearingDeg }: Whereabouts, units: Units): { distance: string; direction: string } => ({
  distance: formatDistance(km, units),
  direction: t(`direction.${compassPoint(bearingDeg)}`),
});

/** "11 mi northeast of Paradise" */
export function formatWhere(
  { geometry }: MapFeature,
  where: Whereabouts,
  place: string,
  units: Units,
): string {
  if (where.km < SAME_SPOT_KM)
    return t(where.inside ? 'records.where.inside' : 'records.where.at', { place });
  return t(`records.where.${geometry.type === 'Point' ? 'point' : 'edge'}`, {
    ...heading(where, units),
    place,
  });
}

/** "11 mi northeast" */
export function formatHeading(where: Whereabouts, units: Units): string {
  if (where.km < SAME_SPOT_KM) return t(where.inside ? 'records.where.shortInside' : 'records.where.shortAt');
  return t('records.where.short', heading(where, units));
}

/** What the values do and do not mean. */
export function formatMeaning({ kind, geometry, props }: MapFeature): string {
  if (kind === 'burnScar' && geometry.type === 'Point') return t('records.meaning.scarMarker');
  if (kind !== 'incident') return t(`records.meaning.${kind}`);
  if (props.stage) return t(`records.meaning.${props.stage}`);
  if (props.active === false) return t('records.meaning.inactive');
  return t(props.prescribed ? 'records.meaning.prescribed' : 'records.meaning.containment');
}

export const formatSource = ({ origin, agency, fetchedAt }: MapFeature, now: number): string =>
  t(`records.source.${origin}`, {
    agency: agency ? t(`records.agency.${agency}`) : '',
    age: formatAge(fetchedAt, now),
  });

/** A warning for a record that could be taken for the present, or null. */
export function formatStaleness(feature: MapFeature, now: number): string | null {
  if (feature.kind === 'burnScar') return null;
  const time = recordTime(feature);
  // A discovery date says when a fire began, not when its size was last right.
  const undated = isFire(feature) && feature.props.updatedAt == null && feature.props.mappedAt == null;
  if (time === null || undated) return t('records.source.undated');
  return now - time >= DAY ? t('records.source.old', { age: formatAge(time, now) }) : null;
}

/** Gives the feature's own position, and no distance that would tell where the sender lives. */
export function formatForSharing(feature: MapFeature, context: FactContext): string {
  const { now, zone } = context.times;
  const { lat, lon } = centreOf(feature.geometry);
  return [
    feature.origin === 'sample' && t('records.share.sample'),
    dotted(formatTitle(feature), formatKind(feature)),
    ...featureFacts(feature, context).map(({ name, value, note }) =>
      t('records.share.fact', { name, value: dotted(value, note) }),
    ),
    t('records.share.position', { lat: lat.toFixed(3), lon: lon.toFixed(3) }),
    feature.kind !== 'burnScar' && t('records.share.zone', { zone }),
    formatStaleness(feature, now),
    formatMeaning(feature),
    formatSource(feature, now),
    t('disclaimer'),
  ]
    .filter(Boolean)
    .join('\n');
}
