import Earlier from '@material-design-icons/svg/filled/chevron_left.svg';
import Later from '@material-design-icons/svg/filled/chevron_right.svg';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FireSpan } from '@/domain/fire/span';
import type { Weather } from '@/domain/weather';
import { formatSpan } from '@/locales/fireHour';

import { type Glyph, IconButton } from '../kit/Icon';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';

/** The chart's title, with steps through the next 48 hours and then each of the seven days. */
export const SpanStepper = memo(function SpanStepper({
  weather,
  span,
}: {
  weather: Weather;
  span: FireSpan;
}): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(weather.place.zone);
  const days = [null, ...weather.days];

  const step = (by: number, glyph: Glyph, label: string): ReactNode => {
    const day = days[days.indexOf(span.day) + by];
    return (
      <IconButton
        glyph={glyph}
        size={24}
        label={day === undefined ? label : t('fireDetail.show', { span: formatSpan(day, times) })}
        disabled={day === undefined}
        onPress={() => router.setParams({ date: day?.date })}
      />
    );
  };

  return (
    <View style={styles.row}>
      <Txt size="caption" role="heading" aria-level={2} style={styles.title}>
        {formatSpan(span.day, times)}
      </Txt>
      {step(-1, Earlier, t('fireDetail.earlierDay'))}
      {step(1, Later, t('fireDetail.laterDay'))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -6 },
  title: { flex: 1 },
});
