import { storedCredentials } from '@/device/credentials';
import {
  asStationError,
  isSampleStation,
  needsCredentials,
  type Station,
  withReport,
} from '@/domain/station';
import { isOlderThan, MINUTE } from '@/domain/time';
import { STATION_SOURCES } from '@/sources/stations';
import type { SampleAnswer } from '@/sources/stations/sample';

import { advanceClock } from './clock';
import type { Trigger } from './placeCache';
import { changeStation, connectedStation, useStation } from './stationRecord';

const LONGEST_WAIT = 10 * MINUTE;
/** The scheduler's minute is not exact, and a tick that came early would double the wait. */
const TIMER_SLACK = 10_000;

function isDue(station: Station, trigger: Trigger, now: number): boolean {
  const { problem, failures, checkedAt, provider } = station;
  // Looking for a missing secret sends nothing, and a desktop's keyring can come back.
  if (needsCredentials(station)) return problem === 'missing';
  const { pollEvery } = STATION_SOURCES[provider];
  if (trigger === 'user') return problem !== 'throttled' || isOlderThan(checkedAt, pollEvery, now);
  return isOlderThan(checkedAt, Math.min(pollEvery * 2 ** failures, LONGEST_WAIT) - TIMER_SLACK, now);
}

const isSame = (one: Station | null | undefined, other: Station): boolean =>
  one?.id === other.id && one.stationRef === other.stationRef;

async function check(asked: Station): Promise<void> {
  const checkedAt = Date.now();
  useStation.setState({ checking: true });
  const outcome = await STATION_SOURCES[asked.provider]
    .read(storedCredentials(asked), asked.stationRef)
    .catch(asStationError);
  if (!isSame(connectedStation(), asked)) return;
  advanceClock();
  useStation.setState({ checking: false });
  await changeStation((station) =>
    outcome instanceof Error
      ? { ...station, checkedAt, problem: outcome.problem, failures: station.failures + 1 }
      : { ...withReport(station, outcome), checkedAt },
  );
}

let underWay: { station: Station; done: Promise<void> } | undefined;

/** Checks the station if it is due; callers share a check that is under way. Never rejects. */
export async function pollStation(trigger: Trigger): Promise<void> {
  const station = connectedStation();
  if (!station) return;
  if (isSame(underWay?.station, station)) return underWay?.done;
  if (!isDue(station, trigger, Date.now())) return;
  const started = (underWay = { station, done: check(station) });
  await started.done;
  if (underWay === started) underWay = undefined;
}

export async function tellSampleStation(answer: SampleAnswer): Promise<void> {
  await changeStation((station) =>
    isSampleStation(station) ? { ...station, stationRef: answer, problem: null, failures: 0 } : station,
  );
  await pollStation('user');
}
