import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/domain/location';
import { isSampleStation, type Station, stationStatus } from '@/domain/station';
import { formatAge, formatMoment } from '@/locales/times';
import { dotted } from '@/locales/values';
import { STATION_SOURCES } from '@/sources/stations';
import { pollStation } from '@/stores/stationPolling';
import { useStation } from '@/stores/stationRecord';

import { Action, Retry } from '../kit/Action';
import { Line, Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';
import { openCredentialForm } from './openConnect';
import { describeProblem, providerName } from './wording';

/** Which station, its status, and what to do when that is not OK. `place` lends its time zone. */
export function StationSummary({ station, place }: { station: Station; place?: Location }): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(place?.zone ?? 'UTC');
  const checking = useStation((state) => state.checking);
  const { provider, problem, lastReportAt } = station;
  const status = stationStatus(station, times.now);
  const trouble = problem ? describeProblem(problem, provider) : status === 'stale' && t('station.staleNote');

  return (
    <Section testID="station-summary">
      <Txt size="row" role="heading" aria-level={2}>
        {station.label}
      </Txt>
      <Line>
        <Txt testID="station-status">{t(`station.status.${status}`)}</Txt>
        {!isSampleStation(station) && <Txt muted>{providerName(provider)}</Txt>}
        {STATION_SOURCES[provider].beta && <Tag>{t('station.beta')}</Tag>}
      </Line>
      <Txt size="caption" muted>
        {dotted(
          lastReportAt === null
            ? t('station.noReport')
            : t('station.lastReport', { when: formatAge(lastReportAt, times.now) }),
          lastReportAt !== null && place && formatMoment(lastReportAt, times),
          checking && t('station.checking'),
        )}
      </Txt>
      {trouble && <Txt role="alert">{trouble}</Txt>}
      {status === 'authError' && (
        <Action label={t('station.reenter')} onPress={() => openCredentialForm(provider)} />
      )}
      {status === 'offline' && <Retry busy={checking} onPress={() => void pollStation('user')} />}
    </Section>
  );
}
