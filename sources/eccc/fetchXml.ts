import * as z from 'zod/mini';

import { getText } from '@/device/http';
import { hasStatus } from '@/device/httpTypes';
import { readRecord, writeRecord } from '@/device/storage';
import type { Location } from '@/domain/location';
import { DAY, HOUR, isOlderThan } from '@/domain/time';

import type { SourceContext } from '../types';
import type { City } from './city';
import { parseCityXml } from './cityXml';
import { isSiteRef, nearest, newestFile, parseSiteList, type Site, siteSchema } from './sites';

const DATAMART = 'https://dd.weather.gc.ca';
const HOURS_BACK = 3;

const SITES_KEY = 'eccc-sites';
const storedSitesSchema = z.object({ fetchedAt: z.number(), sites: z.array(siteSchema) });

async function siteList(maxAge: number, now: number): Promise<Site[]> {
  const stored = (await readRecord(SITES_KEY, storedSitesSchema)).value;
  if (stored && !isOlderThan(stored.fetchedAt, maxAge, now)) return stored.sites;
  try {
    const sites = parseSiteList(await getText(`${DATAMART}/today/citypage_weather/docs/site_list_en.csv`));
    // If it cannot be kept, it is only downloaded again.
    await writeRecord(SITES_KEY, { fetchedAt: now, sites }).catch(() => undefined);
    return sites;
  } catch (error) {
    if (!stored) throw error;
    return stored.sites;
  }
}

/** File names cannot be predicted, so this looks through the folders of the last few hours. */
async function fetchSite(ref: string, now: number): Promise<City | null> {
  const [province, code = ''] = ref.split('/');
  for (let back = 0; back <= HOURS_BACK; back++) {
    const [year, month, day, hour] = new Date(now - back * HOUR).toISOString().split(/\D/);
    // The dated path, because /today/ loses the earlier hours at 00:00 UTC.
    const folder = `${DATAMART}/${year}${month}${day}/WXO-DD/citypage_weather/${province}/${hour}/`;
    try {
      const file = newestFile(await getText(folder), code);
      if (file) return parseCityXml(await getText(folder + file));
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
    }
  }
  return null;
}

export async function fetchCityXml(place: Location, { now, learn }: SourceContext): Promise<City> {
  const known = isSiteRef(place.gridRef) ? place.gridRef : null;
  let city = known ? await fetchSite(known, now) : null;
  if (city) return city;

  // A known site with no files may have been closed, which only a recent list shows.
  const site = nearest(await siteList(known ? DAY : 30 * DAY, now), place);
  if (site && site.ref !== known) {
    learn({ gridRef: site.ref });
    city = await fetchSite(site.ref, now);
  }
  if (!city) throw new Error('The forecast site has no recent file');
  return city;
}
