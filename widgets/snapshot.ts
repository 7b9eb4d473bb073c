import { AppState } from 'react-native';

import { DARK, LIGHT } from '@/domain/palette';
import { type Glance, GLANCE_VERSION, type GlanceEntry } from '@/domain/glance';
import { glanceMoments } from '@/domain/glanceMoments';
import type { Settings } from '@/domain/settings';
import { deriveWeather, type WeatherInputs } from '@/domain/weather';
import { t } from '@/locales/i18n';

import { type EntryContext, messageEntry, weatherEntry } from './entry';

const APP_LINK = 'fireweather://';

const paletteOf = (inverted: boolean): EntryContext['palette'] => (inverted ? LIGHT : DARK);

function glanceOf(link: string, inverted: boolean, entries: GlanceEntry[]): Glance {
  const { page, ink, muted } = paletteOf(inverted);
  return { version: GLANCE_VERSION, link, colors: { page, ink, muted }, entries };
}

export const emptyGlance = ({ inverted }: Settings, now: number): Glance =>
  glanceOf(`${APP_LINK}locations`, inverted, [messageEntry(now, t('appName'), t('glance.addPlace'))]);

/** For a widget that finds no snapshot that it can read. */
export const missingGlance = (): Glance =>
  glanceOf(APP_LINK, false, [messageEntry(0, t('appName'), t('glance.openApp'))]);

/** Deriving a day of entries at once would hold up touches. Timers are unreliable in the background. */
const letTouchesThrough = async (): Promise<unknown> =>
  AppState.currentState === 'active' && new Promise((resume) => setTimeout(resume));

export async function placeGlance(
  inputsAt: (time: number) => WeatherInputs,
  { settings, alertProblem }: Pick<EntryContext, 'settings' | 'alertProblem'>,
  now: number,
): Promise<Glance> {
  const { place, alertCheck } = inputsAt(now);
  const context = { settings, alertProblem, alertCheck, palette: paletteOf(settings.inverted) };
  const { times, end } = glanceMoments(inputsAt, now);

  const entries: GlanceEntry[] = [];
  for (const inputs of times.map(inputsAt)) {
    entries.push(weatherEntry(deriveWeather(inputs), context));
    await letTouchesThrough();
  }
  if (end !== null) entries.push(messageEntry(end, place.name, t('glance.runOut')));
  return glanceOf(`${APP_LINK}place/${encodeURIComponent(place.id)}`, settings.inverted, entries);
}
