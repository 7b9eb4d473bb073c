import { rateHours } from '@/domain/fire/hours';
import { newLocation } from '@/domain/location';
import { isKnownZone } from '@/domain/time';
import { deriveWeather } from '@/domain/weather';

import { AGENCIES } from './agencies';
import { choose, type Invocation, isoTime, nowOf } from './input';

export function inspect(invocation: Invocation): unknown {
  const [name, file] = invocation.args;
  const { zone, alerts: alertsFile } = invocation.options;
  const agency = choose('agency', AGENCIES, name);
  if (!zone || !isKnownZone(zone)) throw new Error('--zone must be an IANA zone, such as America/Denver');
  const now = nowOf(invocation);

  // Nothing that is printed depends on the position.
  const place = newLocation(
    { name: '', lat: 0, lon: 0, zone, country: 'OTHER' },
    { id: '', order: 0, createdAt: now },
  );
  const forecast = agency.forecast(file, place, now);
  const alerts = alertsFile ? agency.alerts(alertsFile, now) : [];
  const { days, stale } = deriveWeather({
    place,
    now,
    snapshot: { ...forecast, locationId: place.id, fetchedAt: now, readings: [] },
    alertCheck: { locationId: place.id, checkedAt: now, alerts, elapsed: [] },
    air: null,
    reading: null,
  });

  return {
    issuedAt: isoTime(forecast.issuedAt),
    stale,
    hours: rateHours(forecast.hourly, alerts).map((fire, index) => {
      const { tempC, rh, windMs, gustMs, precipMm, precipPct, haines, condition } =
        forecast.hourly[index] ?? {};
      return {
        time: isoTime(fire.time),
        ...{ tempC, rh, windMs, gustMs, precipMm, precipPct, haines, condition },
        score: fire.model?.score ?? null,
        level: fire.level,
        source: fire.source,
        modelledLevel: fire.model?.level ?? null,
        estimated: fire.estimated,
      };
    }),
    days: days.map(({ date, hiC, loC, precipPct, fire }) => ({
      ...{ date, hiC, loC, precipPct },
      peakFireLevel: fire.maxLevel,
      source: fire.source,
      windMissing: fire.windMissing,
      partial: fire.partial !== null,
    })),
  };
}
