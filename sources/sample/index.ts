import type { AlertSource, ForecastSource } from '../types';
import { sampleAlerts } from './alerts';
import { sampleForecast } from './forecast';

export const sampleSource: ForecastSource & AlertSource = {
  forecast: async (place, { now }) => sampleForecast(place, now),
  alerts: async (place, { now }) => sampleAlerts(place, now),
};
