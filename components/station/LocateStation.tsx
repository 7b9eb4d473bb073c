import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/domain/geo';
import type { StationProvider } from '@/domain/station';
import { type CoordinateProblem, parseCoordinates } from '@/sources/places/coordinates';
import { usePlaces } from '@/stores/places';

import { Action } from '../kit/Action';
import { Field } from '../kit/Field';
import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { providerName } from './wording';

interface LocateStationProps {
  provider: StationProvider;
  onLocate(position: Coordinates): void;
}

export function LocateStation({ provider, onLocate }: LocateStationProps): ReactNode {
  const { t } = useTranslation();
  const { places } = usePlaces();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<CoordinateProblem | null>(null);

  function submit(): void {
    const parsed = parseCoordinates(typed) ?? 'incomplete';
    if (typeof parsed === 'string') setProblem(parsed);
    else onLocate(parsed);
  }

  return (
    <>
      <Section title={t('station.locate.title')}>
        <Note>{t('station.locate.why', { provider: providerName(provider) })}</Note>
        {places
          .filter((place) => !place.sample)
          .map((place) => (
            <Action
              key={place.id}
              label={t('station.locate.atPlace', { place: place.name })}
              onPress={() => onLocate(place)}
            />
          ))}
      </Section>
      <Section>
        <Field
          label={t('station.locate.field')}
          help={t('station.locate.example')}
          error={problem && t(`station.locate.${problem}`)}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setProblem(null);
          }}
          onSubmitEditing={submit}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          autoComplete="off"
        />
        <Action label={t('station.locate.use')} onPress={submit} />
      </Section>
    </>
  );
}
