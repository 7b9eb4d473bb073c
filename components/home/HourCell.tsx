import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/domain/location';
import { isDaylight } from '@/domain/sun';
import { HOUR, localDate, wallClock } from '@/domain/time';
import type { WeatherHour } from '@/domain/weather';
import { describeRating, hourRating } from '@/locales/hazards';
import { formatHour, formatMoment, formatWeekday } from '@/locales/times';
import { formatPercent, formatTemp, spoken } from '@/locales/values';

import { FireChip } from '../fire/FireChip';
import { Note } from '../kit/Note';
import { Txt } from '../kit/Txt';
import { useTimeContext, useUnits } from '../kit/useWording';
import { ConditionIcon } from './ConditionIcon';

const CHANCE_WORTH_SHOWING = 15;

export const HourCell = memo(function HourCell({
  hour,
  place,
  isNow,
}: {
  hour: WeatherHour;
  place: Location;
  isNow: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const times = useTimeContext(place.zone);
  const rating = hourRating(hour.fire);
  const temperature = formatTemp(hour.tempC, units);
  const condition = hour.condition && t(`condition.${hour.condition}`);
  const chance = (hour.precipPct ?? 0) >= CHANCE_WORTH_SHOWING && formatPercent(hour.precipPct);
  const startsDay = wallClock(hour.time, place.zone).hour === 0;
  const heading = startsDay ? formatWeekday(localDate(hour.time, place.zone)) : formatHour(hour.time, times);

  return (
    <View
      accessible
      role="img"
      aria-label={spoken(
        formatMoment(hour.time, times, formatHour),
        temperature,
        condition,
        chance && t('home.chanceSpoken', { value: chance }),
        describeRating(rating),
      )}
      style={styles.cell}
    >
      <Txt size="caption">{isNow ? t('time.now') : heading}</Txt>
      <ConditionIcon condition={hour.condition} night={!isDaylight(hour.time + HOUR / 2, place)} size={38} />
      <Txt size="header">{temperature}</Txt>
      {/* The icon says the rest; haze is named because it would pass for cloud. */}
      <Note>{hour.condition === 'hazy' ? condition : chance || '\u00A0'}</Note>
      <FireChip rating={rating} centered />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { minWidth: 72, alignItems: 'center', paddingRight: 8, paddingBottom: 8 },
});
