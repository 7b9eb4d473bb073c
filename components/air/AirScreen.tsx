import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AIR_OUTLOOK_DAYS, aqiCategory } from '@/domain/air';
import type { Location } from '@/domain/location';
import { formatDay } from '@/locales/times';
import { useWeather } from '@/stores/weather';

import { Action } from '../kit/Action';
import { Fact } from '../kit/Fact';
import { Disclaimer, Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { ems, useLayout } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';
import { openSection } from '../shell/SectionNav';
import { AqiReading } from './AqiReading';
import { SampleSwitch } from './SampleSwitch';
import { SmokeSigns } from './SmokeSigns';
import { useAirQuality } from './useAirQuality';

export function AirScreen({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const times = useTimeContext(place.zone);
  const weather = useWeather(place);
  const { air, origin } = useAirQuality(weather);
  // Advice that rests on a made-up figure is not given for a real place.
  const advised = air && (place.sample || !air.sample);

  return (
    <Page title={t('air.title')} back sample={air?.sample}>
      <Section title={place.name} testID="air-now">
        {air ? <AqiReading aqi={air.aqi} size="row" /> : <Txt size="row">{t('noLiveSource')}</Txt>}
        <Txt size="header">{t(advised ? `air.advice.${aqiCategory(air.aqi)}` : 'air.noReadingAdvice')}</Txt>
        {!advised && <Note>{t('air.noReading')}</Note>}
        <SmokeSigns weather={weather} />
        <SampleSwitch place={place} air={air} />
      </Section>
      {air && <Fact name={t('air.dominant')} value={t(`air.pollutant.${air.dominant}`)} note={origin} />}
      {air && air.outlook.length > 0 && (
        <Section title={t('air.outlook')}>
          {air.outlook.slice(0, AIR_OUTLOOK_DAYS).map(({ date, aqiMax }) => (
            <View key={date} accessible style={styles.day} testID="air-day">
              <Txt size="header" style={{ width: ems(72, fontScale) }}>
                {formatDay(date, times)}
              </Txt>
              <View style={[styles.peak, { flexBasis: ems(150, fontScale) }]}>
                <AqiReading aqi={aqiMax} size="header" />
              </View>
            </View>
          ))}
        </Section>
      )}
      <Action label={t('air.smokeMap')} size="header" onPress={() => openSection('/maps?layer=smoke')} />
      <Section>
        <Disclaimer />
        {air && <Note>{t('air.scale')}</Note>}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 4 },
  peak: { flexGrow: 1, flexShrink: 1 },
});
