import { hasStatus } from '@/device/httpTypes';
import type { Alert } from '@/domain/alerts';
import type { Location } from '@/domain/location';

import { type AlertContext, NoCoverageError } from '../types';
import { type AlertMessage, alertsInForce, parseAlertMessages, replacedIds } from './alerts';
import { getNws } from './api';
import { isLookedUp, lookUp } from './lookup';

// A fire zone's id can also be the id of a forecast zone somewhere else, so only fire events count.
const FIRE_EVENT = /fire|red flag/i;

const activeAlerts = async (query: string): Promise<AlertMessage[]> =>
  parseAlertMessages(await getNws(`alerts/active?${query}`));

async function forPoint(place: Location): Promise<AlertMessage[]> {
  try {
    return await activeAlerts(`point=${place.lat},${place.lon}`);
  } catch (error) {
    // A point that the agency has placed is covered, so there a 400 is a passing fault.
    throw hasStatus(error, 400) && !isLookedUp(place) ? new NoCoverageError() : error;
  }
}

/** The point query has been known to leave out fire-zone alerts. */
async function forFireZone(place: Location, context: AlertContext): Promise<AlertMessage[]> {
  try {
    const { fireZone } = (isLookedUp(place) ? place : await lookUp(place, context)).lookup;
    const messages = fireZone ? await activeAlerts(`zone=${fireZone}`) : [];
    return messages.filter(({ properties }) => FIRE_EVENT.test(properties.event));
  } catch (error) {
    if (error instanceof NoCoverageError) return [];
    throw error;
  }
}

export async function fetchAlerts(place: Location, context: AlertContext): Promise<Alert[]> {
  const queries = [forPoint(place), forFireZone(place, context)];
  await Promise.allSettled(
    queries.map(async (query) => {
      const messages = await query;
      context.found(alertsInForce(messages, context.now), replacedIds(messages));
    }),
  );
  return alertsInForce((await Promise.all(queries)).flat(), context.now);
}
