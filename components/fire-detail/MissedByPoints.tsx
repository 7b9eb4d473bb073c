import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fireNotes } from '@/domain/fire/notes';
import type { FireSpan } from '@/domain/fire/span';
import { HOUR } from '@/domain/time';
import type { Weather, WeatherHour } from '@/domain/weather';
import { formatFireNote, formatFosberg } from '@/locales/fireHour';

import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';

interface MissedProps {
  weather: Weather;
  span: FireSpan;
  hour: WeatherHour;
}

/** The notes cover the whole chart, so that nobody has to scrub to find one. */
export function MissedByPoints({ weather, span: { hours }, hour }: MissedProps): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(weather.place.zone);
  const { snapshot } = weather;
  const notes = useMemo(() => {
    const from = hours[0]?.time ?? 0;
    const found = fireNotes(snapshot?.hourly ?? [], { from, to: from + hours.length * HOUR }, times.zone);
    return found.map((note) => formatFireNote(note, times));
  }, [snapshot, hours, times]);

  return (
    <Section title={t('fireDetail.missed')} testID="missed">
      {[...notes, formatFosberg(hour, weather, times)].map((line, index) => (
        <Txt key={index} size="caption">
          {line}
        </Txt>
      ))}
      <Note>{t('fireDetail.missedNote')}</Note>
    </Section>
  );
}
