import * as z from 'zod/mini';

import { type Alert, hazardEnd, isEmergency, SEVERITIES, uniqueAlerts } from '@/domain/alerts';

import { instant, listOrEmpty, orNull, parseAs, text, validItems } from '../lenient';

const polygon = z.array(z.array(z.array(z.number()).check(z.minLength(2))));
const strings = listOrEmpty(z.string());

const messageSchema = z.object({
  geometry: orNull(
    z.union([
      z.object({ type: z.literal('Polygon'), coordinates: polygon }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon) }),
    ]),
  ),
  properties: z.object({
    id: z.string(),
    event: z.string(),
    severity: z.catch(z.enum(SEVERITIES), 'Unknown'),
    status: text,
    messageType: text,
    urgency: text,
    references: listOrEmpty(z.object({ identifier: z.string() })),
    sent: orNull(instant),
    effective: orNull(instant),
    onset: orNull(instant),
    expires: orNull(instant),
    ends: orNull(instant),
    headline: text,
    description: text,
    instruction: text,
    senderName: text,
    areaDesc: text,
    affectedZones: strings,
    parameters: orNull(z.object({ NWSheadline: strings, VTEC: strings })),
  }),
});

/** One message as the agency sent it, before updates and cancellations are settled. */
export type AlertMessage = z.infer<typeof messageSchema>;

const answerSchema = z.object({ features: z.array(z.unknown()) });

export function parseAlertMessages(body: unknown): AlertMessage[] {
  const { features } = parseAs('a list of alerts', answerSchema, body);
  const messages = validItems(messageSchema).parse(features);
  // Otherwise an answer in a changed format would read as "no alerts".
  if (messages.length === 0 && features.length > 0) throw new Error('None of the alerts could be read');
  return messages;
}

/** Joins the teletype line breaks, and keeps paragraphs and list items. */
const unwrap = (prose: string | null): string | null => prose?.replace(/([^\n])\n(?![\n*-])/g, '$1 ') ?? null;

function toAlert({ geometry, properties: message }: AlertMessage, now: number): Alert {
  const effective = message.onset ?? message.effective ?? message.sent ?? now;
  // The agency's `expires` is only when the next message is due, and can pass before the hazard starts.
  const end = message.ends ?? message.expires;
  return {
    id: message.id,
    source: 'US',
    event: message.event,
    severity: message.severity,
    headline: message.headline,
    summary: message.parameters?.NWSheadline.join(' ') || null,
    description: unwrap(message.description),
    instruction: unwrap(message.instruction),
    sender: message.senderName,
    area: message.areaDesc,
    issuedAt: message.sent,
    effective,
    expires: end !== null && end >= effective ? end : null,
    polygons: geometry?.type === 'Polygon' ? [geometry.coordinates] : (geometry?.coordinates ?? []),
    zones: message.affectedZones.flatMap((url) => /\/zones\/(\w+\/\w+)$/.exec(url)?.[1] ?? []),
  };
}

// Two emergency messages from one county can be about different neighbourhoods, so their words must match too.
const isReissueOf = (newer: Alert, older: Alert): boolean =>
  newer.event === older.event &&
  newer.sender === older.sender &&
  ((newer.zones.length > 0 && !isEmergency(newer.event)) || newer.description === older.description) &&
  String([...newer.zones].sort()) === String([...older.zones].sort()) &&
  newer.effective < hazardEnd(older) &&
  older.effective < hazardEnd(newer) &&
  (newer.issuedAt ?? 0) > (older.issuedAt ?? 0);

const isActual = ({ properties }: AlertMessage): boolean => (properties.status ?? 'Actual') === 'Actual';

export const replacedIds = (messages: readonly AlertMessage[]): string[] =>
  messages.filter(isActual).flatMap(({ properties }) => properties.references.map((old) => old.identifier));

/** Drops tests, cancellations, and messages that a later one replaces. */
export function alertsInForce(messages: readonly AlertMessage[], now: number): Alert[] {
  const actual = messages.filter(isActual);
  const replaced = new Set(replacedIds(messages));
  const standing = actual.filter(
    ({ properties }) =>
      properties.messageType !== 'Cancel' && properties.urgency !== 'Past' && !replaced.has(properties.id),
  );
  // Without a VTEC code, a reissue does not name the message that it replaces.
  const untracked = standing
    .filter(({ properties }) => !properties.parameters?.VTEC.length)
    .map((message) => toAlert(message, now));
  const reissued = new Set(
    untracked.filter((older) => untracked.some((newer) => isReissueOf(newer, older))).map(({ id }) => id),
  );
  return uniqueAlerts(standing.map((message) => toAlert(message, now)).filter(({ id }) => !reissued.has(id)));
}
