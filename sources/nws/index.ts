import type { AlertSource, ForecastSource } from '../types';
import { fetchAlerts } from './fetchAlerts';
import { fetchForecast } from './fetchForecast';
import { fetchPastObservations } from './fetchObservations';

export const nwsSource: ForecastSource & AlertSource = {
  forecast: fetchForecast,
  pastObservations: fetchPastObservations,
  alerts: fetchAlerts,
};
