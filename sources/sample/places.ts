import type { PlaceDraft } from '@/domain/location';
import { t } from '@/locales/i18n';

export const samplePlaces = (): PlaceDraft[] =>
  (
    [
      { country: 'US', lat: 39.7596, lon: -121.6219, zone: 'America/Los_Angeles' },
      { country: 'CA', lat: 50.6745, lon: -120.3273, zone: 'America/Vancouver' },
      { country: 'OTHER', lat: -34.1855, lon: 142.1625, zone: 'Australia/Melbourne' },
    ] as const
  ).map((place) => ({ ...place, name: t(`samples.place.${place.country}`), sample: true }));
