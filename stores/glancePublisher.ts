import { shallow } from 'zustand/shallow';

import { sendGlance } from '@/device/glance/send';
import { type Glance, looksTheSame } from '@/domain/glance';
import { type Location, placeOrFirst } from '@/domain/location';
import { emptyGlance, placeGlance } from '@/widgets/snapshot';

import { alertChecks } from './alerts';
import { allPlaces } from './places';
import { useSettings } from './settings';
import { loadCachedWeather, loadStoredState } from './startup';
import { weatherInputs } from './weather';

let published: { glance: Glance; madeFrom: object } | undefined;

const glancePlace = (): Location | undefined => placeOrFirst(allPlaces(), useSettings.getState().glanceId);

async function loadedPlace(): Promise<Location | undefined> {
  await loadStoredState();
  const place = glancePlace();
  if (place) await loadCachedWeather(place.id);
  return glancePlace() === place ? place : loadedPlace();
}

/** The system rations widget reloads, so none is spent on a snapshot that looks like the last. */
export async function publishIfChanged(): Promise<void> {
  const place = await loadedPlace();
  const now = Date.now();
  const settings = useSettings.getState();
  const { tempUnit, clock, inverted } = settings;
  const alertProblem = place ? alertChecks.get(place.id).problem : null;

  const inputs = place && weatherInputs(place, now);
  // The timeline already holds what time will change. Air goes by value: asking about later hours renews its object.
  const madeFrom = {
    ...inputs,
    air: JSON.stringify(inputs?.air),
    now: 0,
    alertProblem,
    tempUnit,
    clock,
    inverted,
  };
  if (shallow(published?.madeFrom, madeFrom)) return;

  const glance = place
    ? await placeGlance((time) => weatherInputs(place, time), { settings, alertProblem }, now)
    : emptyGlance(settings, now);
  const previous = published?.glance;
  // A send that fails part-way leaves the surfaces in no known state.
  published = undefined;
  if (!previous || !looksTheSame(previous, glance, now)) await sendGlance(glance);
  published = { glance, madeFrom };
}
