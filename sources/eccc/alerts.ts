import * as z from 'zod/mini';

import { type Alert, blankAlert, hazardEnd, type Severity } from '@/domain/alerts';

import { instant, orNull, parseAs, text, validItems } from '../lenient';
import { moment, words } from './fields';

/** The colour gives the rank, whether it is on a warning, a watch or an advisory. */
const SEVERITY_OF_COLOUR = new Map<string, Severity>([
  ['red', 'Extreme'],
  ['orange', 'Severe'],
  ['yellow', 'Moderate'],
]);

const OVER = /\b(ended|cancell?ed)\b/i;

const titleCase = (title: string): string =>
  title.toLowerCase().replace(/(^|[\s-])[a-z]/g, (start) => start.toUpperCase());

/** "YELLOW WARNING - COLD" in a city file and "cold warning" in the collection both give "cold". */
const hazardOf = (title: string): string =>
  title
    .toLowerCase()
    .replace(/\b(red|orange|yellow|warning|watch|advisory|statement|in effect)\b|(^|\s)-\s/g, '')
    .trim();

interface Notice {
  title: string;
  type: string | null;
  colour: string | null;
  effective: number;
  end: number | null;
}

function toAlert({ title, effective, end, ...notice }: Notice): Alert {
  const [type = '', colour = ''] = [notice.type?.toLowerCase(), notice.colour?.toLowerCase()];
  const ranked = SEVERITY_OF_COLOUR.get(colour);
  const event = titleCase(title);
  const headline = ranked && titleCase(`${colour} ${type} - ${hazardOf(title)}`);
  return {
    ...blankAlert,
    // The same on both routes and for every zone, so that one alert is never listed twice.
    id: ['eccc', ranked ? colour : '', type, hazardOf(title)].join('/'),
    source: 'CA',
    event,
    headline: headline && headline !== event ? headline : null,
    severity: ranked ?? (type === 'statement' ? 'Minor' : 'Unknown'),
    sender: 'Environment and Climate Change Canada',
    effective,
    expires: end !== null && end >= effective ? end : null,
  };
}

const distinct = (texts: (string | null)[], separator: string): string | null =>
  [...new Set(texts)].filter(Boolean).join(separator) || null;

/** Copies become one alert that has the whole time span and every text. */
function mergeCopies(alerts: readonly Alert[]): Alert[] {
  const merged = new Map<string, Alert>();
  for (const alert of [...alerts].sort((a, b) => (b.issuedAt ?? 0) - (a.issuedAt ?? 0))) {
    if (merged.has(alert.id)) continue;
    const copies = [alert, ...alerts.filter(({ id }) => id === alert.id)];
    merged.set(alert.id, {
      ...alert,
      effective: Math.min(...copies.map(({ effective }) => effective)),
      expires: copies.reduce((last, copy) => (hazardEnd(copy) > hazardEnd(last) ? copy : last)).expires,
      description: distinct(
        copies.map(({ description }) => description),
        '\n\n',
      ),
      area: distinct(
        copies.map(({ area }) => area),
        '; ',
      ),
    });
  }
  return [...merged.values()];
}

const messageSchema = z.object({
  properties: z.object({
    alert_name_en: z.string().check(z.trim(), z.minLength(1)),
    alert_type: text,
    risk_colour_en: text,
    status_en: text,
    alert_text_en: text,
    feature_name_en: text,
    publication_datetime: orNull(instant),
    validity_datetime: orNull(instant),
    expiration_datetime: orNull(instant),
    event_end_datetime: orNull(instant),
  }),
});

/** Reads an answer of the alerts collection. */
export function parseAlerts(body: unknown, now: number): Alert[] {
  const { features } = parseAs('a list of alerts', z.object({ features: z.array(z.unknown()) }), body);
  const messages = validItems(messageSchema).parse(features);
  // Otherwise an answer in a changed format would read as "no alerts".
  if (messages.length === 0 && features.length > 0) throw new Error('None of the alerts could be read');
  const standing = messages.filter(({ properties }) => !OVER.test(properties.status_en ?? ''));
  return mergeCopies(
    standing.map(({ properties: message }) => ({
      ...toAlert({
        title: message.alert_name_en,
        type: message.alert_type,
        colour: message.risk_colour_en,
        effective: message.validity_datetime ?? message.publication_datetime ?? now,
        // The expiry is only that of the message, and can pass before the hazard ends.
        end: message.event_end_datetime ?? message.expiration_datetime,
      }),
      description: message.alert_text_en,
      area: message.feature_name_en,
      issuedAt: message.publication_datetime,
    })),
  );
}

export const cityWarningSchema = z.object({
  description: z.string().check(z.trim(), z.minLength(1)),
  type: words,
  alertColourLevel: words,
  expiryTime: moment,
  dateTime: moment,
});
export type CityWarning = z.infer<typeof cityWarningSchema>;

/** The alerts of a city forecast: titles only, and for the site's zone. */
export function cityAlerts(warnings: readonly CityWarning[], now: number): Alert[] {
  const standing = warnings.filter(({ type, description }) => !OVER.test(`${type} ${description}`));
  return mergeCopies(
    standing.map((warning) => ({
      ...toAlert({
        title: warning.description,
        type: warning.type,
        colour: warning.alertColourLevel,
        effective: warning.dateTime ?? Math.min(now, warning.expiryTime ?? now),
        end: warning.expiryTime,
      }),
      issuedAt: warning.dateTime,
    })),
  );
}
