import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FireSpan } from '@/domain/fire/span';
import type { Weather } from '@/domain/weather';
import { summariseFire } from '@/locales/fireSummary';
import { formatDay } from '@/locales/times';

import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { useTimeContext, useUnits } from '../kit/useWording';
import { Columns } from '../kit/Columns';
import { FireChart } from './FireChart';
import { HourHeadline } from './HourHeadline';
import { MissedByPoints } from './MissedByPoints';
import { PointsTable } from './PointsTable';
import { SpanStepper } from './SpanStepper';

/** The chart, and everything that follows its scrubber. */
export function FireHours({ weather, span }: { weather: Weather; span: FireSpan }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const times = useTimeContext(weather.place.zone);
  // A time and not an index, so that it holds as the hours move on. Each span opens on its own peak.
  const date = span.day?.date;
  const [chosen, setChosen] = useState<{ date?: string; time: number }>();
  const choose = useCallback((time: number) => setChosen({ date, time }), [date]);

  const hourAt = (wanted: number | null | undefined) => span.hours.find(({ time }) => time === wanted);
  const hour = hourAt(chosen?.date === date ? chosen?.time : null) ?? hourAt(span.peakTime) ?? span.hours[0];
  const day = weather.days.find(({ hours }) => hour && hours.includes(hour)) ?? weather.today;
  const { when, caveats } = useMemo(
    () => summariseFire({ ...weather, today: day }, [], units, times),
    [weather, day, units, times],
  );
  if (!hour) return null;

  return (
    <Columns>
      <View>
        <HourHeadline
          weather={weather}
          span={span}
          hour={hour.fire}
          isPeak={hour.time === day.fire.peak?.time && when !== null}
          when={when ?? t(day.fire.maxLevel ? 'fireDetail.nothingAboveLow' : 'fireDetail.noDataForDay')}
        />
        <Section>
          <SpanStepper weather={weather} span={span} />
          <FireChart span={span} hour={hour} times={times} onSelect={choose} />
          {caveats && <Note>{t('fireDetail.dayCaveats', { day: formatDay(day.date, times), caveats })}</Note>}
        </Section>
      </View>
      <>
        <PointsTable weather={weather} hour={hour.fire} />
        <MissedByPoints weather={weather} span={span} hour={hour} />
      </>
    </Columns>
  );
}
