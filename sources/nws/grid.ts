import { parse as parseDuration } from 'tinyduration';
import * as z from 'zod/mini';

import { blankHour, type HourPoint, type Quantity, skyCondition } from '@/domain/forecast';
import { DAY, floorHour, HOUR, MINUTE } from '@/domain/time';

import { instant, listOrEmpty, orNull, parseAs, text } from '../lenient';
import { conditionOf, mentionsSmoke } from './conditions';
import { readerFor } from './units';

export interface Span {
  start: number;
  end: number;
}

export interface Grid {
  issuedAt: number | null;
  hours: HourPoint[];
  /** The agency's day and night windows, which are not calendar days. */
  highs: (Span & { tempC: number })[];
  lows: (Span & { tempC: number })[];
}

const HOURLY_LAYERS = {
  temperature: 'tempC',
  apparentTemperature: 'feelsC',
  dewpoint: 'dewC',
  relativeHumidity: 'rh',
  windSpeed: 'windMs',
  windGust: 'gustMs',
  windDirection: 'windDirDeg',
  skyCover: 'cloudPct',
  probabilityOfPrecipitation: 'precipPct',
  quantitativePrecipitation: 'precipMm',
  visibility: 'visKm',
  hainesIndex: 'haines',
} as const;

/** A grid covers about 8 days; a longer interval is a fault, and expanding it could hang. */
const LONGEST_SPAN = 16 * DAY;

const gridSchema = z.object({ properties: z.record(z.string(), z.unknown()) });
const layerSchema = z.catch(z.object({ uom: text, values: z.array(z.unknown()) }), { uom: null, values: [] });
const weatherSchema = listOrEmpty(z.object({ weather: text, attributes: listOrEmpty(z.string()) }));

function parseSpan(validTime: string): Span | null {
  const [from = '', duration = ''] = validTime.split('/');
  try {
    const { days = 0, hours = 0, minutes = 0 } = parseDuration(duration);
    const length = days * DAY + hours * HOUR + minutes * MINUTE;
    const start = Date.parse(from);
    return start > 0 && length > 0 && length <= LONGEST_SPAN ? { start, end: start + length } : null;
  } catch {
    return null;
  }
}

interface Layer {
  uom: string | null;
  entries: (Span & { value: unknown })[];
}

// Entries are checked by hand: there are some 1,500 of them, and most layers share their intervals.
function layerReader(properties: Record<string, unknown>): (name: string) => Layer {
  const spans = new Map<string, Span | null>();
  return (name) => {
    const { uom, values } = layerSchema.parse(properties[name]);
    const entries: Layer['entries'] = [];
    for (const entry of values as ({ validTime?: unknown; value?: unknown } | null)[]) {
      if (typeof entry?.validTime !== 'string') continue;
      const span = spans.get(entry.validTime) ?? parseSpan(entry.validTime);
      spans.set(entry.validTime, span);
      if (span) entries.push({ start: span.start, end: span.end, value: entry.value });
    }
    return { uom, entries };
  };
}

function knownValues({ uom, entries }: Layer, quantity: Quantity): (Span & { value: number })[] {
  const read = readerFor(quantity, uom);
  return entries.flatMap(({ start, end, value: raw }) => {
    const value = read(raw);
    return value === null ? [] : [{ start, end, value }];
  });
}

export function parseGrid(body: unknown): Grid {
  const { properties } = parseAs('a gridpoint', gridSchema, body);
  const layer = layerReader(properties);
  const byTime = new Map<number, HourPoint>();
  const hoursOf = ({ start, end }: Span): HourPoint[] => {
    const hours = [];
    for (let time = floorHour(start); time < end; time += HOUR) {
      const hour = byTime.get(time) ?? blankHour(time);
      byTime.set(time, hour);
      hours.push(hour);
    }
    return hours;
  };

  for (const [name, quantity] of Object.entries(HOURLY_LAYERS)) {
    for (const entry of knownValues(layer(name), quantity)) {
      const hours = hoursOf(entry);
      // Rain is a total for the interval; every other layer holds throughout it.
      const value = quantity === 'precipMm' ? entry.value / hours.length : entry.value;
      for (const hour of hours) hour[quantity] = value;
    }
  }

  const hours = [...byTime.values()].sort((a, b) => a.time - b.time);
  if (!hours.some((hour) => hour.tempC !== null || hour.rh !== null)) {
    throw new Error('The gridpoint has no temperature or humidity');
  }

  for (const hour of hours) hour.condition = skyCondition(hour.cloudPct);
  for (const entry of layer('weather').entries) {
    const kinds = weatherSchema.parse(entry.value);
    const words = kinds.map((kind) => kind.weather).join(' ');
    const condition = conditionOf(words);
    const smoke = mentionsSmoke(words);
    const dryThunder = kinds.some((kind) => kind.attributes.includes('dry_thunderstorms'));
    for (const hour of hoursOf(entry))
      Object.assign(hour, { condition: condition ?? hour.condition, smoke, dryThunder });
  }

  const extremes = (name: string): Grid['highs'] =>
    knownValues(layer(name), 'tempC').map(({ value, ...span }) => ({ ...span, tempC: value }));
  return {
    issuedAt: orNull(instant).parse(properties.updateTime),
    hours,
    highs: extremes('maxTemperature'),
    lows: extremes('minTemperature'),
  };
}
