import { useTranslation } from 'react-i18next';

import type { Location } from '@/domain/location';
import { isOlderThan, MINUTE } from '@/domain/time';
import { formatMoment } from '@/locales/times';
import { alertChecks } from '@/stores/alerts';

import { useTimeContext } from '../kit/useWording';

export interface CheckStatus {
  state: 'checked' | 'checking' | 'failed' | 'unavailable';
  /** For 'checked', this reads "No alerts as of…", so it is shown only when there are none. */
  words: string;
  busy: boolean;
}

const CHECK_LIFE = 15 * MINUTE;

/** Keeps "no alerts", "could not check" and "not available here" apart. */
export function useCheckStatus(place: Location): CheckStatus {
  const { t } = useTranslation();
  const times = useTimeContext(place.zone);
  const { data, problem, fetching: busy } = alertChecks.use(place.id);
  const time = data?.checkedAt ? formatMoment(data.checkedAt, times) : null;
  const withLastCheck = (words: string): string =>
    time ? `${words} ${t('alerts.lastChecked', { time })}` : words;

  if (problem === 'noCoverage' && !time)
    return { state: 'unavailable', words: t('alerts.notAvailable'), busy };
  if (problem) return { state: 'failed', words: withLastCheck(t('alerts.couldNotCheck')), busy };
  if (isOlderThan(data?.checkedAt, CHECK_LIFE, times.now)) {
    return { state: 'checking', words: withLastCheck(t('alerts.checking')), busy };
  }
  return { state: 'checked', words: t('alerts.none', { time }), busy };
}
