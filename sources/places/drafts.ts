import { type Coordinates, distanceKm } from '@/domain/geo';
import { MAX_NAME_LENGTH, type PlaceDraft } from '@/domain/location';
import { isKnownZone } from '@/domain/time';
import { t } from '@/locales/i18n';
import { formatCoordinates } from '@/locales/places';

import { countryOf, listTowns, type Town } from './towns';

/** Beyond this, a point is named by its coordinates. */
const NEAR_KM = 40;
const IN_TOWN_KM = 1.5;
const KM_PER_DEGREE = 111;

const withArea = ({ name, area }: Town): string =>
  t('places.townAndArea', { town: name, area: area.code ?? area.countryName });

/** The first that is short enough to be a place's name. */
const fitting = (...names: string[]): string =>
  names.find((name) => name.length <= MAX_NAME_LENGTH) ?? names.at(-1)!.slice(0, MAX_NAME_LENGTH);

function nearest(towns: readonly Town[], point: Coordinates, accepts: (town: Town) => boolean): Town | null {
  let best: Town | null = null;
  let bestKm = Infinity;
  for (const town of towns) {
    if (Math.abs(town.lat - point.lat) * KM_PER_DEGREE > bestKm) continue;
    const km = distanceKm(point, town);
    if (km < bestKm && accepts(town)) [best, bestKm] = [town, km];
  }
  return best;
}

/** An older phone may not know a recently created zone, and a place with an unknown zone cannot be stored. */
function zoneNear(towns: readonly Town[], point: Coordinates, countryCode: string | null): string {
  const inKnownZone = (town: Town): boolean => isKnownZone(town.zone);
  const town =
    nearest(towns, point, (other) => other.area.countryCode === countryCode && inKnownZone(other)) ??
    nearest(towns, point, inKnownZone);
  return town?.zone ?? 'UTC';
}

/**
 * The nearest town may be across a border, so the borders decide. They cut across the bends of the Rio Grande,
 * though, which would leave a few Texas towns with no forecast and no alerts.
 */
function countryAt(towns: readonly Town[], point: Coordinates, byBorders: string | null): string | null {
  const town = countryOf(byBorders) === 'OTHER' && nearest(towns, point, () => true);
  return town && distanceKm(point, town) <= IN_TOWN_KM ? town.area.countryCode : byBorders;
}

export const draftOfTown = (town: Town, towns: readonly Town[]): PlaceDraft => ({
  name: fitting(withArea(town), town.name),
  lat: town.lat,
  lon: town.lon,
  zone: isKnownZone(town.zone) ? town.zone : zoneNear(towns, town, town.area.countryCode),
  country: countryOf(town.area.countryCode),
});

/** The country, zone and name of a bare point, worked out on the device. */
export async function draftOfPoint(point: Coordinates): Promise<PlaceDraft> {
  const [towns, { iso1A2Code }] = await Promise.all([listTowns(), import('@rapideditor/country-coder')]);
  const countryCode = countryAt(towns, point, iso1A2Code([point.lon, point.lat]));
  const country = countryOf(countryCode);
  const town = nearest(towns, point, ({ area }) => countryOf(area.countryCode) === country);
  const name =
    town && distanceKm(point, town) <= NEAR_KM
      ? fitting(t('places.near', { town: withArea(town) }), t('places.near', { town: town.name }))
      : formatCoordinates(point);
  return { name, lat: point.lat, lon: point.lon, zone: zoneNear(towns, point, countryCode), country };
}
