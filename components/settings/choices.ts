import { type Location, placeOrFirst } from '@/domain/location';
import { BASE_LAYERS, CLOCKS, type Settings } from '@/domain/settings';
import { PRESSURE_UNITS, TEMP_UNITS, WIND_UNITS } from '@/domain/units';
import { t } from '@/locales/i18n';

export interface Option {
  label: string;
  chosen: boolean;
  change: Partial<Settings>;
}

type OptionsOf = (settings: Settings, places: readonly Location[]) => Option[];

const oneOf =
  <Key extends keyof Settings, Value extends Settings[Key]>(
    key: Key,
    values: readonly Value[],
    labelOf: (value: Value) => string,
  ): OptionsOf =>
  (settings) =>
    values.map((value) => ({
      label: labelOf(value),
      chosen: settings[key] === value,
      change: { [key]: value },
    }));

const glancePlaces: OptionsOf = ({ glanceId }, places) =>
  places.map((place) => ({
    label: place.isCurrent ? t('places.position.mine') : place.name,
    chosen: place === placeOrFirst(places, glanceId),
    change: { glanceId: place.id },
  }));

/** Each entry is a row in Settings and a page at /settings/<name>. */
export const CHOICES = {
  temperature: oneOf('tempUnit', TEMP_UNITS, (unit) => t(`unit.${unit}`)),
  wind: oneOf('windUnit', WIND_UNITS, (unit) => t(`unit.${unit}`)),
  pressure: oneOf('pressureUnit', PRESSURE_UNITS, (unit) => t(`unit.${unit}`)),
  time: oneOf('clock', CLOCKS, (clock) => t(`settings.clock.${clock}`)),
  layer: oneOf('defaultLayer', BASE_LAYERS, (layer) => t(`map.layer.${layer}`)),
  widgets: glancePlaces,
} satisfies Record<string, OptionsOf>;

export type ChoiceName = keyof typeof CHOICES;

export const CHOICE_NAMES = Object.keys(CHOICES) as ChoiceName[];
