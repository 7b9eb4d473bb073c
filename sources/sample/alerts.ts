import { type Alert, blankAlert } from '@/domain/alerts';
import type { Location } from '@/domain/location';
import { addDays, floorHour, localDate, timeAt } from '@/domain/time';
import { t } from '@/locales/i18n';

export function sampleAlerts(place: Location, now: number): Alert[] {
  const today = localDate(now, place.zone);
  const tomorrowAt = (hour: number): number => timeAt(addDays(today, 1), hour, place.zone);
  const effective = Math.min(timeAt(today, 10, place.zone), floorHour(now));
  const sample = (
    kind: 'redFlag' | 'smoke' | 'wind',
    severity: Alert['severity'],
    endHour: number,
  ): Alert => ({
    ...blankAlert,
    ...t(`samples.${kind}`, { returnObjects: true }),
    id: `sample-${kind}`,
    source: place.country === 'US' ? 'US' : 'CA',
    sender: t('samples.sender'),
    severity,
    issuedAt: effective,
    effective,
    expires: tomorrowAt(endHour),
  });
  return place.country === 'US'
    ? [sample('smoke', 'Minor', 4), sample('redFlag', 'Severe', 18)]
    : [sample('wind', 'Moderate', 6)];
}
