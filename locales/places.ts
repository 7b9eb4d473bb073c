import type { Coordinates } from '@/domain/geo';
import { MAX_NAME_LENGTH, MAX_PLACES, type PlaceProblem } from '@/domain/location';

import { t } from './i18n';

/** "39.7596° N, 121.6219° W": with letters, so that a missing minus sign shows. */
export const formatCoordinates = ({ lat, lon }: Coordinates): string =>
  t('places.coordinates', {
    lat: Math.abs(lat),
    northSouth: t(lat < 0 ? 'compass.S' : 'compass.N'),
    lon: Math.abs(lon),
    eastWest: t(lon < 0 ? 'compass.W' : 'compass.E'),
  });

export const formatPlaceProblem = (problem: PlaceProblem): string =>
  t(`places.problem.${problem}`, { maxLength: MAX_NAME_LENGTH, maxPlaces: MAX_PLACES });
