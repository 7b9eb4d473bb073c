import { blankAlert } from '@/domain/alerts';
import { blankHour } from '@/domain/forecast';
import { floorHour, HOUR } from '@/domain/time';
import { deriveWeather } from '@/domain/weather';

/** Wednesday 12 August 2026, 1:30 PM in Paradise. */
export const NOW = Date.parse('2026-08-12T20:30:00Z');

export const aPlace = (overrides = {}) => ({
  id: 'paradise',
  name: 'Paradise, CA',
  lat: 39.7596,
  lon: -121.6219,
  zone: 'America/Los_Angeles',
  country: 'US',
  isCurrent: false,
  order: 0,
  createdAt: 0,
  gridRef: null,
  lookup: {},
  sample: false,
  sampleForecast: false,
  sampleAir: false,
  ...overrides,
});

/** Mild weather that scores 0. */
export const anHour = (time, overrides = {}) => ({
  ...blankHour(time),
  tempC: 20,
  rh: 50,
  windMs: 2,
  windDirDeg: 270,
  cloudPct: 10,
  precipPct: 0,
  precipMm: 0,
  condition: 'mostlyClear',
  ...overrides,
});

/** Two days back and eight ahead. `vary(hoursFromNow, time)` gives each hour's differences from mild weather. */
export const aSnapshot = ({ now = NOW, vary = () => ({}), ...overrides } = {}) => ({
  locationId: 'paradise',
  provider: 'nws',
  source: 'official',
  fetchedAt: now,
  issuedAt: now - HOUR,
  site: null,
  current: null,
  daily: [],
  readings: [],
  hourly: Array.from({ length: 240 }, (_, index) => {
    const time = floorHour(now) + (index - 48) * HOUR;
    return anHour(time, vary(index - 48, time));
  }),
  ...overrides,
});

export const anAlert = (overrides = {}) => ({
  ...blankAlert,
  id: 'red-flag',
  source: 'US',
  event: 'Red Flag Warning',
  severity: 'Severe',
  effective: floorHour(NOW) - 2 * HOUR,
  expires: floorHour(NOW) + 6 * HOUR,
  ...overrides,
});

export const aCheck = (alerts = [], checkedAt = NOW) => ({
  locationId: 'paradise',
  checkedAt,
  alerts,
  elapsed: [],
});

export const aWeather = ({ alerts = [], now = NOW, ...overrides } = {}) =>
  deriveWeather({
    place: aPlace(),
    snapshot: aSnapshot({ now }),
    alertCheck: aCheck(alerts, now),
    air: null,
    reading: null,
    now,
    ...overrides,
  });
