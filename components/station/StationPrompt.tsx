import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { needsCredentials } from '@/domain/station';
import { useStation } from '@/stores/stationRecord';

import { Action } from '../kit/Action';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { openCredentialForm } from './openConnect';
import { describeProblem } from './wording';

/** On Home, while the station is waiting for new credentials. */
export function StationPrompt(): ReactNode {
  const { t } = useTranslation();
  const station = useStation((state) =>
    state.station && needsCredentials(state.station) ? state.station : null,
  );
  if (!station?.problem) return null;
  return (
    <Section title={t('station.promptTitle', { label: station.label })} testID="station-prompt">
      <Txt role="alert">{describeProblem(station.problem, station.provider)}</Txt>
      <Action size="body" label={t('station.reenter')} onPress={() => openCredentialForm(station.provider)} />
    </Section>
  );
}
