import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from '@/domain/settings';

export const deviceRegion = (): Region => ({
  code: getLocales()[0].regionCode,
  uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
});
