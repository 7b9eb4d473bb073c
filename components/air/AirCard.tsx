import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Weather } from '@/domain/weather';
import { dotted, spoken } from '@/locales/values';

import { Icon } from '../kit/Icon';
import { Press } from '../kit/Press';
import { Line, Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Txt } from '../kit/Txt';
import { AqiReading, describeAqi } from './AqiReading';
import { SampleSwitch } from './SampleSwitch';
import { SmokeSigns } from './SmokeSigns';
import { useAirQuality } from './useAirQuality';

export function AirCard({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { air, origin } = useAirQuality(weather);
  const details = air && dotted(t(`air.pollutant.${air.dominant}`), origin);
  return (
    <Section title={t('air.title')} testID="air-card">
      <Press
        label={spoken(
          t('air.title'),
          air?.sample && t('sample'),
          air ? describeAqi(air.aqi) : t('noLiveSource'),
          details,
        )}
        onPress={() => router.push('/air-quality')}
        style={styles.card}
      >
        <View style={styles.words}>
          {air ? <AqiReading aqi={air.aqi} size="row" /> : <Txt size="row">{t('noLiveSource')}</Txt>}
          {air && (
            <Line>
              {air.sample && <Tag>{t('sample')}</Tag>}
              <Txt size="caption" style={styles.details}>
                {details}
              </Txt>
            </Line>
          )}
        </View>
        <Icon glyph={Chevron} size={28} />
      </Press>
      <SmokeSigns weather={weather} />
      <SampleSwitch place={weather.place} air={air} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1, gap: 4 },
  details: { flexShrink: 1 },
});
