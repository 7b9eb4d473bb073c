// A made-up Environment and Climate Change Canada in the real one's formats, for Jest, browser tests and benchmarks.
import { floorHour, HOUR } from '@/domain/time';

import { aPlace, NOW } from './builders';
import { aCity, cityJson, cityXml, KAMLOOPS } from './ecccCity';

const iso = (time) => new Date(time).toISOString();
const NOT_FOUND = { status: 404, body: '<h1>Not Found</h1>' };

const MERRITT = { code: 's0000006', id: 'bc-49', province: 'BC', name: 'Merritt', lat: 50.11, lon: -120.79 };

/** 10 km from the Kamloops forecast site. */
export const aCanadianPlace = (overrides = {}) =>
  aPlace({
    id: 'westsyde',
    name: 'Westsyde, BC',
    lat: 50.7689,
    lon: -120.3517,
    zone: 'America/Vancouver',
    country: 'CA',
    ...overrides,
  });

export const ecccAlert = (overrides = {}, now = NOW) => ({
  type: 'Feature',
  geometry: null,
  properties: {
    alert_type: 'warning',
    alert_name_en: 'air quality warning',
    risk_colour_en: 'orange',
    status_en: 'issued',
    alert_text_en: 'Wildfire smoke is causing very poor air quality.\n\nKeep windows and doors closed.',
    feature_name_en: 'South Thompson',
    publication_datetime: iso(now - 3 * HOUR),
    validity_datetime: iso(floorHour(now) - 2 * HOUR),
    expiration_datetime: iso(now + HOUR),
    event_end_datetime: iso(floorHour(now) + 6 * HOUR),
    ...overrides,
  },
});

/**
 * Returns `(url) => { status?, body }`, or nothing for another host. `filedAt` is when the XML files were published;
 * the other options are those of `aCity`.
 */
export function ecccMock({
  now = NOW,
  filedAt = now,
  sites = [MERRITT, KAMLOOPS],
  alerts = [],
  ...city
} = {}) {
  const cityOf = (site) => aCity({ now, site, ...city });
  const stamp = iso(filedAt).replace(/[-:]/g, '');
  const fileOf = ({ code }, language) => `${stamp}_MSC_CitypageWeather_${code}_${language}.xml`;
  const folderOf = ({ province }) =>
    `/${stamp.slice(0, 8)}/WXO-DD/citypage_weather/${province}/${stamp.slice(9, 11)}/`;

  function datamart({ pathname }) {
    if (pathname === '/today/citypage_weather/docs/site_list_en.csv') {
      const rows = sites.map(({ code, name, province, lat, lon }) => [
        code,
        name,
        province,
        `${lat}N`,
        `${-lon}W`,
      ]);
      const heading = ['Site Names,,,,', 'Codes,English Names,Province Codes,Latitude,Longitude'];
      return { body: [...heading, ...rows].join('\r\n') };
    }
    const listed = sites.filter((site) => pathname === folderOf(site));
    const files = listed.flatMap((site) => [fileOf(site, 'en'), fileOf(site, 'fr')]);
    if (files.length > 0) return { body: files.map((file) => `<a href="${file}">${file}</a>`).join('\n') };
    const site = sites.find((each) => pathname === folderOf(each) + fileOf(each, 'en'));
    return site ? { body: cityXml(cityOf(site)) } : NOT_FOUND;
  }

  function collections({ pathname, searchParams }) {
    if (pathname === '/collections/weather-alerts/items') return { body: { features: alerts } };
    const items = '/collections/citypageweather-realtime/items';
    if (pathname === items) {
      const [west, south, east, north] = searchParams.get('bbox').split(',').map(Number);
      const inside = sites.filter(
        ({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north,
      );
      return { body: { features: inside.map((site) => cityJson(cityOf(site))) } };
    }
    const site = sites.find(({ id }) => pathname === `${items}/${id}`);
    return site ? { body: cityJson(cityOf(site)) } : NOT_FOUND;
  }

  return (url) => ({ 'dd.weather.gc.ca': datamart, 'api.weather.gc.ca': collections })[url.host]?.(url);
}
