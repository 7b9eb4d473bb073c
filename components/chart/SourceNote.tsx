import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ForecastSnapshot } from '@/domain/forecast';
import { formatMoment, type TimeContext } from '@/locales/times';
import { dotted, formatDistance } from '@/locales/values';

import { Note } from '../kit/Note';
import { useUnits } from '../kit/useWording';

/** Whose forecast a chart draws, for where, and how old it is. */
export function SourceNote({
  snapshot: { provider, site, issuedAt, fetchedAt },
  times,
}: {
  snapshot: ForecastSnapshot;
  times: TimeContext;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Note>
      {dotted(
        t(`attribution.${provider}`),
        site && t('home.site', { name: site.name, distance: formatDistance(site.km, units) }),
        issuedAt !== null && t('charts.issued', { time: formatMoment(issuedAt, times) }),
        t('home.fetched', { time: formatMoment(fetchedAt, times) }),
      )}
    </Note>
  );
}
