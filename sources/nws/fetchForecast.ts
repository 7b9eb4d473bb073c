import { hasStatus } from '@/device/httpTypes';
import type { Forecast } from '@/domain/forecast';
import type { Location } from '@/domain/location';

import { NoCoverageError, type SourceContext } from '../types';
import { getNws } from './api';
import { fetchLatestObservation } from './fetchObservations';
import { assembleForecast } from './forecast';
import { parseGrid } from './grid';
import { lookUp, needsLookup } from './lookup';
import { parsePeriods } from './periods';

const optional = <T>(part: Promise<T>): Promise<T | null> => part.catch(() => null);

async function fetchCell(
  place: Location,
  context: SourceContext,
  cellMayHaveMoved: boolean,
): Promise<Forecast> {
  if (!place.gridRef) throw new NoCoverageError();
  const cell = `gridpoints/${place.gridRef}`;
  const gridRequest = getNws(cell).then(parseGrid);
  const others = Promise.all([
    optional(getNws(`${cell}/forecast/hourly`).then(parsePeriods)),
    optional(getNws(`${cell}/forecast`).then(parsePeriods)),
    optional(fetchLatestObservation(place, context)),
  ]);
  const moved = await gridRequest.then(
    () => false,
    (error: unknown) => cellMayHaveMoved && hasStatus(error, 404),
  );
  if (moved) return fetchCell(await lookUp(place, context), context, false);
  const [hourly, halfDays, observed] = await others;
  return assembleForecast({ grid: await optional(gridRequest), hourly, halfDays, observed }, place);
}

export async function fetchForecast(place: Location, context: SourceContext): Promise<Forecast> {
  if (!place.gridRef) return fetchCell(await lookUp(place, context), context, false);
  if (!needsLookup(place, context.now)) return fetchCell(place, context, true);

  // The daily lookup runs beside the forecast, which is fetched again only if the cell has changed.
  const [fresh, forecast] = await Promise.all([
    optional(lookUp(place, context)),
    optional(fetchCell(place, { ...context, learn: () => undefined }, false)),
  ]);
  if (fresh?.gridRef && fresh.gridRef !== place.gridRef) return fetchCell(fresh, context, false);
  if (!forecast) throw new Error('The forecast could not be fetched');
  return forecast;
}
