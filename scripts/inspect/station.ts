import {
  asStationError,
  NO_REPORT,
  reportTime,
  type StationError,
  type StationReport,
  statusAfter,
} from '@/domain/station';
import * as ambient from '@/sources/stations/ambient/answers';
import * as davis from '@/sources/stations/davis/answers';
import * as netatmo from '@/sources/stations/netatmo/answers';
import * as pws from '@/sources/stations/pws/answers';
import * as tempest from '@/sources/stations/tempest/answers';
import type { ListedStation } from '@/sources/stations/types';

import { choose, type Invocation, isoTime, readJson } from './input';

interface Reader {
  complaint(body: unknown): StationError | null;
  read(body: unknown): StationReport | ListedStation[];
}

const has = (body: unknown, key: string): body is Record<string, unknown> =>
  typeof body === 'object' && body !== null && key in body;

const listOrReport = ({ complaint, parseStations, parseReport }: typeof tempest): Reader => ({
  complaint,
  read: (body) => (has(body, 'stations') ? parseStations(body) : parseReport(body)),
});

const READERS: Record<string, Reader> = {
  ambient: {
    complaint: ambient.complaint,
    // A device's history is a list of bare records, newest first; the realtime feed wraps the device list.
    read: (body) =>
      Array.isArray(body) && has(body[0], 'dateutc')
        ? ambient.parseRecord(body[0])
        : ambient.parseStations(has(body, 'devices') ? body.devices : body),
  },
  tempest: listOrReport(tempest),
  davis: listOrReport(davis),
  netatmo: { complaint: netatmo.complaint, read: netatmo.parseStations },
  pws: { complaint: pws.complaint, read: (body) => [pws.parseStation(body)] },
};

export function describeAnswer(provider: string | undefined, body: unknown): Record<string, unknown> {
  const reader = choose('provider', READERS, provider);
  const refusal = reader.complaint(body);
  if (refusal)
    throw new Error(`This is an error answer (${refusal.problem}): ${statusAfter(refusal.problem)}`);

  let answer;
  try {
    answer = reader.read(body);
  } catch (error) {
    if (asStationError(error).problem !== 'silent')
      throw new Error(`This is not a station list or a reading from ${provider}`);
    answer = NO_REPORT;
  }
  const report = Array.isArray(answer) ? (answer[0]?.report ?? NO_REPORT) : answer;
  const { reading, pm25, rain24hMm } = report;
  return {
    time: isoTime(reading?.time ?? reportTime(report)),
    tempC: reading?.tempC ?? null,
    rh: reading?.rh ?? null,
    windMs: reading?.windMs ?? null,
    gustMs: reading?.gustMs ?? null,
    windDirDeg: reading?.windDirDeg ?? null,
    pressureHpa: reading?.pressureHpa ?? null,
    rain24hMm,
    pm25: pm25?.microgramsPerM3 ?? null,
    pm25Basis: pm25?.basis ?? null,
    // Names and positions are left out, as this is pasted into bug reports.
    stationsListed: Array.isArray(answer) ? answer.length : null,
  };
}

export const inspect = ({ args: [provider, file] }: Invocation): unknown =>
  describeAnswer(provider, readJson(file));
