import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';

import { type Coordinates, roundCoordinate } from '@/domain/geo';
import { MINUTE } from '@/domain/time';

import { preparePosition } from './positionPermission';

export type PositionProblem = 'denied' | 'unavailable';

export interface Fix extends Coordinates {
  accuracyKm: number;
}

const PERMISSION_DENIED = 1;
const TIMEOUT = 15_000;
/** iOS can answer first with a fix that it has kept for hours. */
const OLDEST_FIX = 15 * MINUTE;

function requestFix(options: GeolocationOptions): Promise<Fix | PositionProblem> {
  return new Promise((resolve) =>
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve(
          Date.now() - timestamp > OLDEST_FIX
            ? 'unavailable'
            : {
                lat: roundCoordinate(coords.latitude),
                lon: roundCoordinate(coords.longitude),
                accuracyKm: coords.accuracy / 1000,
              },
        ),
      ({ code }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { timeout: TIMEOUT, maximumAge: MINUTE, ...options },
    ),
  );
}

/** One fix. The system's permission question can appear only with `mayAsk`. */
export async function readPosition({ mayAsk }: { mayAsk: boolean }): Promise<Fix | PositionProblem> {
  const obstacle = await preparePosition(mayAsk);
  if (obstacle) return obstacle;
  const fix = await requestFix({ enableHighAccuracy: false });
  if (fix !== 'unavailable') return fix;
  // Far from towers and Wi-Fi, only GPS answers.
  return (await preparePosition(false)) ?? requestFix({ enableHighAccuracy: true });
}
