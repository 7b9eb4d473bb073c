import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { asStationError, type Station, type StationProblem } from '@/domain/station';
import { disconnectStation } from '@/stores/stationRecord';

import { Action } from '../kit/Action';
import { Confirm } from '../kit/Confirm';
import { Section } from '../kit/Section';
import { openProviderPicker } from './openConnect';
import { ProblemText } from './ProblemText';
import { describeProblem } from './wording';

export function StationActions({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState<StationProblem | null>(null);

  function disconnect(): void {
    setAsking(false);
    setProblem(null);
    disconnectStation().catch((error: unknown) => setProblem(asStationError(error).problem));
  }

  return (
    <Section>
      <Action label={t('station.replace')} onPress={openProviderPicker} />
      <Action label={t('station.disconnect')} onPress={() => setAsking(true)} />
      {problem && <ProblemText>{describeProblem(problem, station.provider)}</ProblemText>}
      {asking && (
        <Confirm
          question={t('station.disconnectQuestion', { label: station.label })}
          detail={t('station.disconnectDetail')}
          confirmLabel={t('station.disconnect')}
          onConfirm={disconnect}
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
