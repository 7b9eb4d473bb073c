import type { Alert } from '@/domain/alerts';
import type { Forecast, Obs } from '@/domain/forecast';
import type { Location } from '@/domain/location';

export type PlaceFacts = Partial<Pick<Location, 'gridRef' | 'lookup' | 'zone'>>;

export interface SourceContext {
  now: number;
  /** Stores what the source found out about the place, even if the request then fails. */
  learn(facts: PlaceFacts): void;
}

export interface ForecastSource {
  /** Validated SI values, with hours in time order. Rejects when there is no usable forecast. */
  forecast(place: Location, context: SourceContext): Promise<Forecast>;
  /** The past 24 hours of observations, oldest first, where the agency keeps them. */
  pastObservations?(place: Location, context: SourceContext): Promise<Obs[]>;
}

export interface AlertContext extends SourceContext {
  /** Shows alerts from a first answer, before the check is complete. */
  found(alerts: Alert[], replacedIds?: string[]): void;
}

export interface AlertSource {
  /** Every alert in effect. Rejects unless the check was complete. */
  alerts(place: Location, context: AlertContext): Promise<Alert[]>;
}

/** The agency answered that it does not serve this point; trying again will not help. */
export class NoCoverageError extends Error {}
