import { type Coordinates, roundCoordinate } from '@/domain/geo';

export type CoordinateProblem = 'incomplete' | 'ambiguous' | 'latitude' | 'longitude' | 'swapped' | 'minutes';

type Axis = keyof Coordinates;

interface Angle {
  degrees: number;
  /** Known when a compass letter was given. */
  axis: Axis | null;
  /** Minutes or seconds of 60 or more. */
  overflows: boolean;
  partCount: number;
  /** Has a degree sign or a compass letter, which shows where it ends. */
  marked: boolean;
}

const MAX_LENGTH = 100;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^(?:([NSEW]) ?)?([+-])? ?${NUMBER}(?:(?: ?° ?| |:)${NUMBER}(?:(?: ?' ?| |:)${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);

/** Brings the marks that keyboards, maps and encyclopedias use down to ° ' " and a hyphen. */
const tidy = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/\b(LAT(ITUDE)?|LO?NG(ITUDE)?|LON)\b[.:=]?|^GEO:|[()[\]]/g, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/^ |[ ,;.]+$/g, '');

function readAngle(text: string): Angle | null {
  const [, before, sign, whole, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  const letter = before ?? after;
  const parts = [whole, minutes, seconds].flatMap((part) => part?.replace(',', '.') ?? []);
  const contradicts = (before && after) || (sign === '-' && (letter === 'N' || letter === 'E'));
  if (!whole || contradicts || parts.slice(0, -1).some((part) => part.includes('.'))) return null;
  const size = parts.reduce((sum, part, place) => sum + Number(part) / 60 ** place, 0);
  return {
    degrees: sign === '-' || letter === 'S' || letter === 'W' ? -size : size,
    axis: letter ? ('NS'.includes(letter) ? 'lat' : 'lon') : null,
    overflows: parts.slice(1).some((part) => Number(part) >= 60),
    partCount: parts.length,
    marked: Boolean(letter) || text.includes('°'),
  };
}

function pairUp(first: Angle, second: Angle): Coordinates | CoordinateProblem {
  if (first.axis && first.axis === second.axis) return 'incomplete';
  if (first.overflows || second.overflows) return 'minutes';
  const reversed = first.axis === 'lon' || second.axis === 'lat';
  const [lat, lon] = reversed ? [second.degrees, first.degrees] : [first.degrees, second.degrees];
  if (Math.abs(lon) > 180) return 'longitude';
  if (Math.abs(lat) <= 90) return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
  return !first.axis && !second.axis && Math.abs(lat) <= 180 && Math.abs(lon) <= 90 ? 'swapped' : 'latitude';
}

/** Every way to cut the text into two angles. */
function readingsOf(text: string): (Coordinates | CoordinateProblem)[] {
  return [...text].flatMap((_, cut) => {
    const [left, right] = [text.slice(0, cut), text.slice(cut)];
    const atBoundary = /[NSEW"']$/.test(left) || /^[ ,;/+\-NSEW]/.test(right);
    const first = atBoundary && readAngle(left.trim());
    const second = first && readAngle(right.replace(/^ ?[,;/]? ?/, ''));
    if (!first || !second) return [];
    const alike = first.partCount === second.partCount || (first.marked && second.marked);
    return alike ? [pairUp(first, second)] : [];
  });
}

/**
 * Reads a latitude and longitude: decimal, with compass letters, or in degrees, minutes and seconds, with a
 * point or a comma for decimals. Null when the text is no attempt at coordinates.
 */
export function parseCoordinates(typed: string): Coordinates | CoordinateProblem | null {
  const text = tidy(typed.slice(0, MAX_LENGTH + 1));
  if (!/\d/.test(text) || /[^\d\s.,;:/+\-°'"NSEW]/.test(text)) return null;
  // "39,76" may be half of a pair as well as a whole one, and a point cut from it would be far away.
  if (typed.length > MAX_LENGTH || /^[+-]?\d+,\d+$/.test(text)) return 'incomplete';
  const readings = readingsOf(text);
  const points = readings.filter((reading) => typeof reading === 'object');
  const [point] = points;
  if (!point) return readings[0] ?? 'incomplete';
  return points.every(({ lat, lon }) => lat === point.lat && lon === point.lon) ? point : 'ambiguous';
}
