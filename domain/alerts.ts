import * as z from 'zod/mini';

export const SEVERITIES = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'] as const;
export type Severity = (typeof SEVERITIES)[number];

const text = z.nullable(z.string());

export const alertSchema = z.object({
  id: z.string(),
  source: z.enum(['US', 'CA']),
  event: z.string(),
  severity: z.enum(SEVERITIES),
  headline: text,
  /** The forecaster's own one-line summary. */
  summary: text,
  description: text,
  instruction: text,
  sender: text,
  area: text,
  issuedAt: z.nullable(z.number()),
  /** When the hazard starts. */
  effective: z.number(),
  /** When the hazard ends; null is "until further notice". */
  expires: z.nullable(z.number()),
  /** The alert's own outline as polygons of [lon, lat] rings, where it has one. */
  polygons: z.array(z.array(z.array(z.array(z.number())))),
  /** Otherwise the agency's zones, such as "fire/COZ220". */
  zones: z.array(z.string()),
});
export type Alert = z.infer<typeof alertSchema>;

export const blankAlert: Omit<Alert, 'id' | 'source' | 'event' | 'severity' | 'effective' | 'expires'> = {
  headline: null,
  summary: null,
  description: null,
  instruction: null,
  sender: null,
  area: null,
  issuedAt: null,
  polygons: [],
  zones: [],
};

export const hazardEnd = (alert: Alert): number => alert.expires ?? Number.MAX_SAFE_INTEGER;

/** The alerts that have not ended, most severe first, then the earliest to end. */
export function rankAlerts(alerts: readonly Alert[], now: number): Alert[] {
  return alerts
    .filter((alert) => hazardEnd(alert) > now)
    .sort(
      (a, b) =>
        SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity) || hazardEnd(a) - hazardEnd(b),
    );
}

/** A message from local officials that tells people to act. */
export const isEmergency = (event: string): boolean =>
  /evacuat|shelter.in.place|fire warning|civil emergency|local area emergency/i.test(event);

/** Events below the top alert that a banner must name, because people act on them at once. */
export function eventsToName(ranked: readonly Alert[]): string[] {
  const events = new Set(ranked.map((alert) => alert.event));
  return [...events].slice(1).filter((event) => isEmergency(event) || /red flag warning/i.test(event));
}

export const uniqueAlerts = (alerts: readonly Alert[]): Alert[] => [
  ...new Map(alerts.map((alert) => [alert.id, alert])).values(),
];
