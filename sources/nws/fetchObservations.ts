import { isRecentObservation } from '@/domain/current';
import type { Obs } from '@/domain/forecast';
import type { Location } from '@/domain/location';
import { DAY, floorHour } from '@/domain/time';

import type { SourceContext } from '../types';
import { getNws } from './api';
import { parseObservation, parseObservations, parseStationIds } from './observations';

const STATIONS_TO_TRY = 3;

async function nearestStations(place: Location, { learn }: SourceContext): Promise<string[]> {
  if (place.lookup.stations) return place.lookup.stations.split(',');
  const ids = parseStationIds(await getNws(`gridpoints/${place.gridRef}/stations`)).slice(0, STATIONS_TO_TRY);
  learn({ lookup: { ...place.lookup, stations: ids.join(',') } });
  return ids;
}

/** From the nearest station whose report is recent and has a temperature. */
export async function fetchLatestObservation(place: Location, context: SourceContext): Promise<Obs | null> {
  // Asked together: each is a few kilobytes, and one at a time would cost a round trip for every silent one.
  const reports = (await nearestStations(place, context)).map((id) =>
    getNws(`stations/${id}/observations/latest`)
      .then(parseObservation)
      .then((report) => ({ ...report, stationName: report.stationName ?? id }))
      .catch(() => null),
  );
  for (const pending of reports) {
    const report = await pending;
    if (report && isRecentObservation(report, context.now)) return report;
  }
  return null;
}

export async function fetchPastObservations(place: Location, context: SourceContext): Promise<Obs[]> {
  const start = new Date(floorHour(context.now) - DAY).toISOString().replace('.000', '');
  for (const id of await nearestStations(place, context)) {
    const reports = parseObservations(await getNws(`stations/${id}/observations?start=${start}`));
    if (reports.some((report) => report.pressureHpa !== null || report.visKm !== null)) return reports;
  }
  return [];
}
