export const AGENCY_HOSTS = ['api.weather.gov', 'dd.weather.gc.ca', 'api.weather.gc.ca'];

const STATION_HOSTS = [
  'rt.ambientweather.net',
  'swd.weatherflow.com',
  'api.weatherlink.com',
  'api.netatmo.com',
  'api.weather.com',
];

/** The only hosts that the app ever calls. */
export const ALLOWED_HOSTS = [...AGENCY_HOSTS, ...STATION_HOSTS];

export const isOnHost = (url: string, hosts: readonly string[]): boolean =>
  hosts.some((host) => url.startsWith(`https://${host}/`));
