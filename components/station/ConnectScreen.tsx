import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { asStationError, STATION_PROVIDERS, type StationError, type StationProvider } from '@/domain/station';
import { STATION_SOURCES } from '@/sources/stations';
import { type ConnectionStep, openConnection, stationLabel } from '@/stores/stationConnection';

import { Action } from '../kit/Action';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { CredentialForm } from './CredentialForm';
import { LeaveGuard } from './LeaveGuard';
import { LocateStation } from './LocateStation';
import { ProblemText } from './ProblemText';
import { TaggedRow } from './TaggedRow';
import { describeProblem, providerName } from './wording';

export function ConnectRoute(): ReactNode {
  const params = useLocalSearchParams();
  const provider = STATION_PROVIDERS.find((known) => known === params.provider);
  // The key stops a link to another provider from inheriting what was typed for this one.
  return provider ? (
    <ConnectScreen key={provider} provider={provider} />
  ) : (
    <Redirect href="/station/connect" />
  );
}

function ConnectScreen({ provider }: { provider: StationProvider }): ReactNode {
  const { t } = useTranslation();
  const [connection] = useState(() => openConnection(provider));
  const [step, setStep] = useState<ConnectionStep | null>(null);
  const [failure, setFailure] = useState<StationError | null>(null);
  const [hasText, setHasText] = useState(false);
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const done = step?.next === 'done';

  useEffect(() => connection.cancel, [connection]);
  useEffect(() => (done ? router.dismissTo('/station') : undefined), [done]);

  async function run(work: () => Promise<ConnectionStep>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    await work().then(setStep, (error: unknown) => setFailure(asStationError(error)));
    running.current = false;
    setBusy(false);
  }

  function backToForm(): void {
    setStep(null);
    setFailure(null);
  }

  if (done) return null;
  return (
    <Page
      back
      title={providerName(provider)}
      right={STATION_SOURCES[provider].beta && <Tag>{t('station.beta')}</Tag>}
      sample={provider === 'sample'}
    >
      {/* Hidden and not removed, so that what was typed is still there after a later step fails. */}
      <View style={step && styles.hidden}>
        <CredentialForm
          provider={provider}
          busy={busy}
          failure={step ? null : failure}
          onEdit={setHasText}
          onSubmit={(typed) => void run(() => connection.test(typed))}
        />
      </View>
      {step && failure && <ProblemText>{describeProblem(failure.problem, provider)}</ProblemText>}
      {step?.next === 'choose' && (
        <Section title={t('station.chooseStation')}>
          {step.stations.map((station, index) => (
            <TaggedRow
              key={index}
              label={stationLabel(station)}
              tag={station.shared && t('station.shared')}
              disabled={busy}
              onPress={() => void run(() => step.choose(station))}
            />
          ))}
        </Section>
      )}
      {step?.next === 'locate' && (
        <LocateStation provider={provider} onLocate={(position) => void run(() => step.locate(position))} />
      )}
      {step &&
        (busy ? (
          <Note role="status">{t('station.testing')}</Note>
        ) : (
          <Action size="body" label={t('station.changeKeys')} onPress={backToForm} />
        ))}
      {hasText && <LeaveGuard />}
    </Page>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
