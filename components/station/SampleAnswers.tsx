import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SAMPLE_ANSWERS } from '@/sources/stations/sample';
import { tellSampleStation } from '@/stores/stationPolling';

import { Choice } from '../kit/Action';
import { Section } from '../kit/Section';

export function SampleAnswers({ chosen }: { chosen: string }): ReactNode {
  const { t } = useTranslation();
  const title = t('station.sampleAnswer.title');
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        {SAMPLE_ANSWERS.map((answer) => (
          <Choice
            key={answer}
            size="value"
            label={t(`station.sampleAnswer.${answer}`)}
            chosen={answer === chosen}
            onPress={() => void tellSampleStation(answer)}
          />
        ))}
      </View>
    </Section>
  );
}
