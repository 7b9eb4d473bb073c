import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATION_PROVIDERS } from '@/domain/station';
import { STATION_SOURCES } from '@/sources/stations';
import { usePlaces } from '@/stores/places';

import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { openCredentialForm } from './openConnect';
import { TaggedRow } from './TaggedRow';
import { providerName } from './wording';

export function ProviderPicker(): ReactNode {
  const { t } = useTranslation();
  const hasSamples = usePlaces(({ places }) => places.some((place) => place.sample));
  return (
    <Page back title={t('station.connect')}>
      <Section title={t('station.pickProvider')}>
        {STATION_PROVIDERS.filter((provider) => provider !== 'sample').map((provider) => (
          <TaggedRow
            key={provider}
            label={providerName(provider)}
            tag={STATION_SOURCES[provider].beta && t('station.beta')}
            onPress={() => openCredentialForm(provider)}
          />
        ))}
        <Note>{t('station.betaNote')}</Note>
      </Section>
      {hasSamples && (
        <Section>
          <TaggedRow
            label={providerName('sample')}
            tag={t('sample')}
            onPress={() => openCredentialForm('sample')}
          />
          <Note>{t('station.sampleNote')}</Note>
        </Section>
      )}
    </Page>
  );
}
