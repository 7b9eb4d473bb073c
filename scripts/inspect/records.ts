import { formatOmissions } from '@/locales/recordFiles';
import { readRecords } from '@/sources/records/read';

import { type Invocation, isoTime, nowOf, readBytes } from './input';

const TIMES = ['detectedAt', 'updatedAt', 'mappedAt', 'validUntil'] as const;

/** What was skipped goes to standard error. */
export async function inspect(invocation: Invocation): Promise<unknown> {
  const now = invocation.options.now ? nowOf(invocation) : Date.now();
  const reading = await readRecords(readBytes(invocation.args[0]), { now });
  for (const line of formatOmissions(reading)) console.error(line);
  return reading.features.map(({ kind, agency, props, geometry }) => {
    const times = TIMES.filter((name) => name in props).map((name) => [name, isoTime(props[name] ?? null)]);
    return { kind, props: { ...props, ...Object.fromEntries(times) }, agency, geometry };
  });
}
