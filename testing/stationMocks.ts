// The five station providers, made up in the real ones' formats, for Jest and browser tests.
import { MINUTE } from '@/domain/time';
import { HPA_PER_INHG, MS_PER, toFahrenheit } from '@/domain/units';

import { NOW } from './builders';

/** In every secret that these mocks accept or issue, so that a test can search for it. */
export const SECRET_MARK = 'Zq7SECRET';

// Real tokens hold characters that need encoding.
export const aSecret = (name) => `${SECRET_MARK}-${name}|+/&=`;

export const PROVIDERS = {
  ambient: {
    name: 'Ambient Weather',
    host: 'rt.ambientweather.net',
    keys: { apiKey: aSecret('ambient-api'), applicationKey: aSecret('ambient-application') },
  },
  tempest: { name: 'Tempest', host: 'swd.weatherflow.com', keys: { token: aSecret('tempest') } },
  davis: {
    name: 'Davis WeatherLink',
    host: 'api.weatherlink.com',
    keys: { apiKey: aSecret('davis-key'), apiSecret: aSecret('davis-secret') },
  },
  netatmo: {
    name: 'Netatmo',
    host: 'api.netatmo.com',
    keys: {
      clientId: aSecret('netatmo-id'),
      clientSecret: aSecret('netatmo-client'),
      refreshToken: aSecret('netatmo-refresh-0'),
    },
  },
  pws: {
    name: 'Weather Underground',
    host: 'api.weather.com',
    keys: { stationId: 'KCAPARAD1', apiKey: aSecret('pws') },
  },
};

/** In SI, a kilometre from `aPlace()`. It reads 95 °F, and scores Critical. */
export const aSite = (overrides = {}) => ({
  id: 1,
  name: 'Back yard',
  lat: 39.7686,
  lon: -121.6219,
  time: NOW - MINUTE,
  tempC: 35,
  rh: 12,
  windMs: 6,
  gustMs: 9,
  pressureHpa: 1009,
  pm25: undefined,
  ...overrides,
});

const unlessNull = (convert) => (value) => (value == null ? null : convert(value));
const f = unlessNull(toFahrenheit);
const mph = unlessNull((ms) => ms / MS_PER.mph);
const kmh = unlessNull((ms) => ms * 3.6);
const inHg = unlessNull((hPa) => hPa / HPA_PER_INHG);
const seconds = (site) => Math.floor(site.time / 1000);

export const BODIES = {
  ambient: (sites) =>
    sites.map((site) => ({
      macAddress: `02:00:00:00:00:0${site.id}`,
      info: { name: site.name, coords: site.lat && { coords: { lat: site.lat, lon: site.lon } } },
      lastData: {
        dateutc: site.time,
        tempf: f(site.tempC),
        humidity: site.rh,
        windspeedmph: mph(site.windMs),
        windgustmph: mph(site.gustMs),
        winddir: 45,
        baromrelin: inHg(site.pressureHpa),
        baromabsin: 28.1,
        tempinf: 70,
        pm25: site.pm25,
      },
    })),
  tempestList: (sites) => ({
    status: { status_code: 0 },
    stations: sites.map((site) => ({
      station_id: site.id,
      name: site.name,
      latitude: site.lat,
      longitude: site.lon,
    })),
  }),
  tempest: ([site]) => ({
    status: { status_code: 0 },
    station_units: { units_temp: 'f', units_wind: 'mph' },
    obs: [
      {
        timestamp: seconds(site),
        air_temperature: site.tempC,
        relative_humidity: site.rh,
        wind_avg: site.windMs,
        wind_gust: site.gustMs,
        wind_direction: 45,
        sea_level_pressure: site.pressureHpa,
        barometric_pressure: 950,
      },
    ],
  }),
  davisList: (sites) => ({
    stations: sites.map((site) => ({
      station_id: site.id,
      station_name: site.name,
      latitude: site.lat,
      longitude: site.lon,
      relationship_type: site.shared ? 'Shared' : 'Owned',
    })),
  }),
  davis: ([site]) => ({
    sensors: [
      [243, 12, { temp_in: 70, hum_in: 40 }],
      [242, 12, { bar_sea_level: inHg(site.pressureHpa), bar_absolute: 28.1 }],
      [
        45,
        10,
        {
          tx_id: 1,
          temp: f(site.tempC),
          hum: site.rh,
          wind_speed_avg_last_10_min: mph(site.windMs),
          wind_speed_hi_last_10_min: mph(site.gustMs),
          wind_dir_scalar_avg_last_10_min: 45,
        },
      ],
      [323, 16, { temp: 120, hum: 5, pm_2p5_nowcast: site.pm25, pm_2p5_24_hour: 3 }],
    ].map(([sensor_type, data_structure_type, record]) => ({
      sensor_type,
      data_structure_type,
      data: [{ ts: seconds(site), ...record }],
    })),
  }),
  netatmo: (sites) => ({
    status: 'ok',
    body: {
      devices: sites.map((site) => {
        const part = (type, data) => ({
          type,
          reachable: true,
          dashboard_data: { time_utc: seconds(site), ...data },
        });
        return {
          _id: `02:00:00:00:00:0${site.id}`,
          station_name: site.name,
          place: { location: [site.lon, site.lat] },
          ...part('NAMain', {
            Temperature: 21,
            Humidity: 40,
            Pressure: site.pressureHpa,
            AbsolutePressure: 950,
          }),
          modules: [
            part('NAModule1', { Temperature: site.tempC, Humidity: site.rh }),
            part('NAModule2', {
              WindStrength: kmh(site.windMs),
              GustStrength: kmh(site.gustMs),
              WindAngle: 45,
            }),
          ],
        };
      }),
    },
  }),
  pws: ([site]) => ({
    observations: [
      {
        stationID: 'KCAPARAD1',
        neighborhood: site.name,
        lat: site.lat,
        lon: site.lon,
        epoch: seconds(site),
        humidity: site.rh,
        winddir: 45,
        metric: {
          temp: site.tempC,
          windSpeed: kmh(site.windMs),
          windGust: kmh(site.gustMs),
          pressure: site.pressureHpa,
        },
      },
    ],
  }),
};

function listOrLatest(provider, url, { sites }) {
  if (url.pathname.endsWith('/stations')) return { body: BODIES[`${provider}List`](sites) };
  const site = sites.find(({ id }) => url.pathname.endsWith(`/${id}`));
  return site ? { body: BODIES[provider]([site]) } : { status: 404 };
}

/** Each refresh voids the pair before it, as the real service does. */
function netatmoToken(form, account) {
  if (
    form.get('client_id') !== account.keys.clientId ||
    form.get('client_secret') !== account.keys.clientSecret
  )
    return { status: 400, body: { error: 'invalid_client' } };
  if (
    account.revoked ||
    form.get('grant_type') !== 'refresh_token' ||
    form.get('refresh_token') !== account.keys.refreshToken
  )
    return { status: 400, body: { error: 'invalid_grant' } };
  account.refreshes++;
  account.keys.refreshToken = aSecret(`netatmo-refresh-${account.refreshes}`);
  account.accessToken = aSecret(`netatmo-access-${account.refreshes}`);
  return {
    body: { access_token: account.accessToken, refresh_token: account.keys.refreshToken, expires_in: 10800 },
  };
}

const SERVERS = {
  ambient({ url, accepts }, account) {
    const wrong = ['apiKey', 'applicationKey'].find((name) => !accepts(name, url.searchParams.get(name)));
    return wrong
      ? { status: 401, body: { error: `${wrong}-invalid` } }
      : { body: BODIES.ambient(account.sites) };
  },
  tempest: ({ url, bearer, accepts }, account) =>
    accepts('token', bearer)
      ? listOrLatest('tempest', url, account)
      : { status: 401, body: { status: { status_code: 401 } } },
  davis: ({ url, headers, accepts }, account) =>
    accepts('apiKey', url.searchParams.get('api-key')) && accepts('apiSecret', headers['x-api-secret'])
      ? listOrLatest('davis', url, account)
      : { status: 401, body: { code: '401', message: 'Invalid' } },
  netatmo({ url, bearer, body }, account) {
    if (url.pathname === '/oauth2/token') return netatmoToken(new URLSearchParams(body), account);
    return !account.revoked && bearer === account.accessToken
      ? { body: BODIES.netatmo(account.sites) }
      : { status: 403, body: { error: { code: 3, message: 'Access token expired' } } };
  },
  pws({ url, accepts }, account) {
    if (!accepts('apiKey', url.searchParams.get('apiKey')))
      return { status: 401, body: { errors: [{ error: { code: 'CDN-0001' } }] } };
    const reporting = accepts('stationId', url.searchParams.get('stationId')) && account.sites.length > 0;
    return reporting ? { body: BODIES.pws(account.sites) } : { status: 204, body: '' };
  },
};

/**
 * A handler for `network.answer` or `app.answer`. Steer it through its properties: `revoked`, `sites`, and
 * `accessToken = null` to expire Netatmo's. `keys` are the ones that it accepts now.
 */
export function stationMock(provider, sites = [aSite()]) {
  const { host, keys } = PROVIDERS[provider];
  const account = (url, request) => {
    if (url.host !== host) return undefined;
    const headers = Object.fromEntries(
      Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
    );
    const bearer = headers.authorization?.replace(/^Bearer /, '');
    const accepts = (name, value) => !account.revoked && value === account.keys[name];
    return SERVERS[provider]({ url, headers, bearer, accepts, body: request.body }, account);
  };
  return Object.assign(account, {
    provider,
    sites,
    keys: { ...keys },
    revoked: false,
    accessToken: null,
    refreshes: 0,
  });
}
