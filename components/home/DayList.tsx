import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Weather, WeatherDay } from '@/domain/weather';
import { dayRating, describeRating, formatLevel } from '@/locales/hazards';
import { formatDay, type TimeContext } from '@/locales/times';
import { formatCondition, formatPercent, formatTemp, spoken } from '@/locales/values';

import { ChipKey } from '../fire/ChipKey';
import { FireChip } from '../fire/FireChip';
import { openFireDetail } from '../fire/openFireDetail';
import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Section } from '../kit/Section';
import { ems, useLayout } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext, useUnits } from '../kit/useWording';
import { ConditionIcon } from './ConditionIcon';

function DayRow({ day, times }: { day: WeatherDay; times: TimeContext }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { tight, fontScale } = useLayout();
  const size = tight ? 'body' : 'header';
  const column = (points: number): { minWidth: number } => ({
    minWidth: ems(points * (tight ? 0.88 : 1), fontScale),
  });
  const name = formatDay(day.date, times);
  const [low, high] = [formatTemp(day.loC, units), formatTemp(day.hiC, units)];
  const rating = dayRating(day.fire);
  const { modelHigher } = day.fire;
  return (
    <Press
      testID="day"
      label={spoken(
        name,
        formatCondition(day),
        day.precipPct !== null && t('home.chanceSpoken', { value: formatPercent(day.precipPct) }),
        t('home.lowHighSpoken', { low, high }),
        describeRating(rating),
        modelHigher && `${t('fire.modelHigher')} ${formatLevel(modelHigher)}`,
      )}
      onPress={() => openFireDetail(day.date)}
      style={styles.row}
    >
      <Txt size={size} style={column(60)}>
        {name}
      </Txt>
      <ConditionIcon condition={day.condition} size={tight ? 28 : 34} />
      <Note style={column(38)}>{formatPercent(day.precipPct)}</Note>
      <View style={styles.range}>
        <Txt size={size} muted style={[styles.temperature, column(42)]}>
          {low}
        </Txt>
        <Txt size={size} style={[styles.temperature, column(48)]}>
          {high}
        </Txt>
      </View>
      <View style={styles.chip}>
        <FireChip rating={rating} modelHigher={modelHigher} />
      </View>
    </Press>
  );
}

export function DayList({ weather: { days, place } }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(place.zone);
  const partDays = days.filter((day) => day.fire.partial).map((day) => formatDay(day.date, times));
  return (
    <Section title={t('home.sevenDays')} testID="days">
      {days.map((day) => (
        <DayRow key={day.date} day={day} times={times} />
      ))}
      <View>
        <ChipKey
          ratings={days.map((day) => dayRating(day.fire))}
          modelHigher={days.some((day) => day.fire.modelHigher)}
        />
        {partDays.length > 0 && <Note>{t('home.partDays', { days: spoken(...partDays) })}</Note>}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
  },
  range: { flexDirection: 'row' },
  temperature: { textAlign: 'right' },
  chip: { flexGrow: 1 },
});
