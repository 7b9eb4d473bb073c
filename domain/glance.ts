import * as z from 'zod/mini';

export const GLANCE_VERSION = 1;

// Every string is finished text or a #RRGGBB colour, so that widgets and the watch hold no rules.
// targets/watch/Glance.swift decodes the same fields.

const fireSchema = z.object({
  label: z.string(),
  /** "Official" or "Modelled estimate", with any caveat. */
  source: z.string(),
  color: z.string(),
  /** The colours of the five steps. */
  meter: z.array(z.string()),
});

const hourSchema = z.object({
  label: z.string(),
  temperature: z.string(),
  level: z.string(),
  source: z.string(),
  color: z.string(),
});

const alertSchema = z.object({
  title: z.string(),
  timing: z.string(),
  headline: z.nullable(z.string()),
  color: z.string(),
});

const weatherSchema = z.object({
  temperature: z.string(),
  condition: z.string(),
  stale: z.boolean(),
  fire: fireSchema,
  hours: z.array(hourSchema),
  alert: z.nullable(alertSchema),
  /** Null only when there is an alert and it is up to date. */
  alertStatus: z.nullable(z.string()),
});

const entrySchema = z.object({
  /** Shown from this time until the next entry's. */
  time: z.number(),
  title: z.string(),
  /** The age of the weather; without any, what to do. */
  status: z.string(),
  weather: z.nullable(weatherSchema),
  spoken: z.string(),
});

export const glanceSchema = z.object({
  version: z.literal(GLANCE_VERSION),
  link: z.string(),
  colors: z.object({ page: z.string(), ink: z.string(), muted: z.string() }),
  entries: z.array(entrySchema),
});

export type Glance = z.infer<typeof glanceSchema>;
export type GlanceEntry = z.infer<typeof entrySchema>;
export type GlanceWeather = z.infer<typeof weatherSchema>;

/** The snapshot with the entries that are over dropped: the first one left is the one to show. */
export function glanceFrom(glance: Glance, now: number): Glance {
  const { entries } = glance;
  return { ...glance, entries: entries.filter((_, index) => (entries[index + 1]?.time ?? Infinity) > now) };
}

/** Whether nobody could tell the two apart, now or later. */
export function looksTheSame(a: Glance, b: Glance, now: number): boolean {
  const shown = (glance: Glance): string => {
    const { entries, ...rest } = glanceFrom(glance, now);
    return JSON.stringify([rest, entries.map((entry, index) => ({ ...entry, time: index && entry.time }))]);
  };
  return shown(a) === shown(b);
}
