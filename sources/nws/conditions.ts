import type { Condition } from '@/domain/forecast';

// First match wins, so the weather that matters most comes first.
const CONDITION_WORDS: [RegExp, Condition][] = [
  [/thunder|t-storm/, 'thunder'],
  [/freezing (rain|drizzle)/, 'freezingRain'],
  [/sleet|ice pellets|wintry|rain.*snow|snow.*rain/, 'sleet'],
  [/snow|flurries|blizzard/, 'snow'],
  [/shower/, 'showers'],
  [/rain/, 'rain'],
  [/drizzle/, 'drizzle'],
  [/fog|mist/, 'fog'],
  [/dust|sand|\bash\b/, 'dust'],
  [/mostly cloudy/, 'mostlyCloudy'],
  [/partly (cloudy|sunny)/, 'partlyCloudy'],
  [/cloudy|overcast/, 'cloudy'],
  [/mostly (sunny|clear)|few clouds/, 'mostlyClear'],
  [/sunny|clear|fair/, 'clear'],
  [/windy|breezy/, 'windy'],
];

/** Reads both the forecast's prose and the grid's codes, such as `rain_showers`. */
export function conditionOf(words: string | null): Condition | null {
  const plain = (words ?? '').toLowerCase().replaceAll('_', ' ');
  return CONDITION_WORDS.find(([pattern]) => pattern.test(plain))?.[1] ?? null;
}

export const mentionsSmoke = (words: string | null): boolean => /smoke|haze/i.test(words ?? '');
