import { getJson } from '@/device/http';

export const getCollection = (path: string): Promise<unknown> =>
  getJson(`https://api.weather.gc.ca/collections/${path}`);
