import { isFire, type MapFeature } from '../features';
import type { Obs } from '../forecast';
import { angleBetween, type Coordinates } from '../geo';
import { DAY, isOlderThan } from '../time';
import { kmTo, coordinatesOf } from './geometry';
import { type FeatureIndex, findAround } from './search';

export const NEARBY_KM = 80;
const SAME_FIRE_KM = 10;
const CALM_MS = 1;
/** Either side of the straight line from the fire. */
const DOWNWIND_DEG = 45;

/** Not declared out, and heard of in the past day. `fileTime` stands in for agencies that date no updates. */
export function isCurrentFire(feature: MapFeature, fileTime: number | null, now: number): boolean {
  const { active, updatedAt, mappedAt } = feature.props;
  const heardAt = Math.max(updatedAt ?? 0, mappedAt ?? 0) || fileTime;
  return isFire(feature) && active === true && !isOlderThan(heardAt, DAY, now);
}

/** Real, current wildfires within 80 km, nearest first. */
export const nearbyFires = (
  layers: readonly { index: FeatureIndex; asOf: number | null }[],
  place: Coordinates,
  now: number,
): MapFeature[] =>
  layers
    .flatMap(({ index, asOf }) =>
      findAround([index], place, NEARBY_KM).filter(
        ({ feature }) =>
          feature.origin !== 'sample' && !feature.props.prescribed && isCurrentFire(feature, asOf, now),
      ),
    )
    .sort((a, b) => a.km - b.km)
    .map(({ feature }) => feature);

// One agency's "Eaton Fire" is another's "EATON".
const bareName = ({ props }: MapFeature): string | undefined =>
  props.name?.toLowerCase().replace(/ fire$/, '');

/** The incident with the perimeter's id, or else one of the same name at the same spot. */
export function incidentOf(perimeter: MapFeature, incidents: readonly MapFeature[]): MapFeature | undefined {
  const { fireId } = perimeter.props;
  const name = bareName(perimeter);
  const candidates = incidents.filter(({ origin }) => origin === perimeter.origin);
  const isNamesake = (incident: MapFeature): boolean =>
    bareName(incident) === name &&
    incident.geometry.type === 'Point' &&
    kmTo(perimeter.geometry, coordinatesOf(incident.geometry.coordinates)) <= SAME_FIRE_KM;
  return (
    (fireId ? candidates.find(({ props }) => props.fireId === fireId) : undefined) ??
    (name ? candidates.find(isNamesake) : undefined)
  );
}

export type WindRelation = 'fromFire' | 'notFromFire' | 'calm' | 'unknown';

export function windRelation(wind: Pick<Obs, 'windMs' | 'windDirDeg'>, fireBearingDeg: number): WindRelation {
  if (wind.windMs !== null && wind.windMs < CALM_MS) return 'calm';
  if (wind.windMs === null || wind.windDirDeg === null) return 'unknown';
  return angleBetween(wind.windDirDeg, fireBearingDeg) <= DOWNWIND_DEG ? 'fromFire' : 'notFromFire';
}
