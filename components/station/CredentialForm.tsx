import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { keystoreKind, type Secret } from '@/device/credentials';
import type { CredentialField, StationError, StationProvider } from '@/domain/station';
import { keyProblem, MAX_KEY_LENGTH, tidyKey } from '@/domain/stationKeys';
import { STATION_SOURCES } from '@/sources/stations';
import { stationToRenew } from '@/stores/stationConnection';
import { useStation } from '@/stores/stationRecord';

import { Action } from '../kit/Action';
import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { KeyField } from './KeyField';
import { ProblemText } from './ProblemText';
import { describeProblem, providerName } from './wording';

interface CredentialFormProps {
  provider: StationProvider;
  busy: boolean;
  failure: StationError | null;
  onEdit(hasText: boolean): void;
  onSubmit(typed: Secret): void;
}

/** One form for every provider. What is typed stays in the inputs and a ref, and never enters state. */
export function CredentialForm({
  provider,
  busy,
  failure,
  onEdit,
  onSubmit,
}: CredentialFormProps): ReactNode {
  const { t } = useTranslation();
  const { fields } = STATION_SOURCES[provider];
  const named = { provider: providerName(provider) };
  const connected = useStation((state) => state.station);
  const [known] = useState<Secret>(() => ({ stationId: stationToRenew(provider)?.stationRef }));
  const typed = useRef({ ...known });
  const [mistakes, setMistakes] = useState<Partial<Record<CredentialField, string>>>({});

  function edit(field: CredentialField, text: string): void {
    typed.current[field] = tidyKey(text);
    setMistakes((earlier) => ({ ...earlier, [field]: undefined }));
    onEdit(fields.some((name) => typed.current[name]));
  }

  function submit(): void {
    const entries = fields.map((field) => [field, typed.current[field] ?? ''] as const);
    const found = entries.flatMap(([field, key]) => {
      const problem = keyProblem(key);
      return problem ? [[field, t(`station.keyProblem.${problem}`, { max: MAX_KEY_LENGTH })]] : [];
    });
    setMistakes(Object.fromEntries(found));
    if (found.length === 0) onSubmit(Object.fromEntries(entries));
  }

  const message =
    failure?.problem === 'refused' && failure.field
      ? t(`station.refusedField.${failure.field}`, named)
      : failure && describeProblem(failure.problem, provider);

  return (
    <View style={styles.form}>
      <Txt size="caption">{t(`station.whereToFind.${provider}`)}</Txt>
      {fields.map((field) => (
        <KeyField
          key={field}
          field={field}
          defaultValue={known[field]}
          error={mistakes[field] ?? (failure?.field === field && message ? message : undefined)}
          onChangeText={(text) => edit(field, text)}
          onSubmitEditing={submit}
        />
      ))}
      <Section>
        {message && !failure?.field && <ProblemText>{message}</ProblemText>}
        <Action label={t(busy ? 'station.testing' : 'station.test')} aria-busy={busy} onPress={submit} />
        {fields.length > 0 && <Note>{t(`station.keptIn.${keystoreKind}`, named)}</Note>}
        {connected && !stationToRenew(provider) && (
          <Note>{t('station.replaces', { label: connected.label })}</Note>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 24 },
});
