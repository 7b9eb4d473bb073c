import type { HourPoint, Obs } from '@/domain/forecast';
import { dewPoint } from '@/domain/humidity';
import type { Measurement } from '@/domain/numbers';
import { HOUR } from '@/domain/time';

import type { Period } from './periods';

// Temperature and dew point between the few times for which they are stated. See docs/canada.md.

type Anchor = [time: number, value: Measurement];
export type Curve = (time: number) => Measurement;

interface Shape {
  /** From the share of the time between two anchors to the share of the change. */
  ease(share: number): number;
  /** Anchors further apart than this have lost one between them, and are not joined. */
  joins: number;
  /** How far a value is held where there is nothing to join it to. */
  holds: number;
}

function through(anchors: readonly Anchor[], { ease, joins, holds }: Shape): Curve {
  const points = anchors
    .flatMap(([time, value]) => (value === null ? [] : [{ time, value }]))
    .sort((a, b) => a.time - b.time);
  return (time) => {
    const next = points.findIndex((point) => point.time > time);
    const [before, after] = next < 0 ? [points.at(-1)] : [points[next - 1], points[next]];
    if (before && after && after.time - before.time <= joins) {
      return (
        before.value + (after.value - before.value) * ease((time - before.time) / (after.time - before.time))
      );
    }
    return [before, after].find((point) => point && Math.abs(point.time - time) <= holds)?.value ?? null;
  };
}

/** The high is put at 16:00, and the low at 06:00. */
const timeOfExtreme = ({ night, end }: Period): number => (night ? end : end - 2 * HOUR);

const dewOf = ({ tempC, rh }: Pick<Obs, 'tempC' | 'rh'>): Measurement =>
  tempC === null || rh === null ? null : dewPoint(tempC, rh);

export function temperatureCurve(
  seen: Obs | null,
  hours: readonly HourPoint[],
  periods: readonly Period[],
): Curve {
  const stated = [...(seen ? [seen] : []), ...hours].filter(({ tempC }) => tempC !== null);
  const statedUntil = stated.at(-1)?.time ?? -Infinity;
  const extremes = periods.map((period): Anchor => [timeOfExtreme(period), period.tempC]);
  return through(
    [
      ...stated.map(({ time, tempC }): Anchor => [time, tempC]),
      ...extremes.filter(([time]) => time > statedUntil),
    ],
    { ease: (share) => (1 - Math.cos(Math.PI * share)) / 2, joins: 16 * HOUR, holds: 6 * HOUR },
  );
}

export function dewPointCurve(seen: Obs | null, periods: readonly Period[]): Curve {
  const anchors = periods.map((period): Anchor => [timeOfExtreme(period), dewOf(period)]);
  if (seen) anchors.push([seen.time, seen.dewC ?? dewOf(seen)]);
  return through(anchors, { ease: (share) => share, joins: 26 * HOUR, holds: 16 * HOUR });
}
