import { getJson } from '@/device/http';

export const getNws = (path: string): Promise<unknown> =>
  getJson(`https://api.weather.gov/${path}`, { Accept: 'application/geo+json' });
