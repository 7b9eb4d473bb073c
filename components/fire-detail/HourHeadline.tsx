import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '@/domain/alerts';
import type { FireHour } from '@/domain/fire/hours';
import type { FireSpan } from '@/domain/fire/span';
import { floorHour } from '@/domain/time';
import type { Weather } from '@/domain/weather';
import { formatDayHour } from '@/locales/chartTimes';
import { formatModel } from '@/locales/fireHour';
import { formatAlertTiming, hourRating } from '@/locales/hazards';
import { dotted, spoken } from '@/locales/values';

import { openAlert } from '../alerts/openAlert';
import { Readout } from '../chart/Readout';
import { LevelHeadline, SourceLine } from '../fire/LevelHeadline';
import { Icon } from '../kit/Icon';
import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Line } from '../kit/Section';
import { TARGET } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';

function AlertLine({ alert, weather }: { alert: Alert; weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const timing = formatAlertTiming(alert, useTimeContext(weather.place.zone));
  const line = (
    <View style={styles.words}>
      <SourceLine source="official">{alert.event}</SourceLine>
      <Note>{timing}</Note>
    </View>
  );
  // An alert that has ended still sets its hours, but has no page.
  if (!weather.alerts.some(({ id }) => id === alert.id)) return <View style={styles.alert}>{line}</View>;
  return (
    <Press
      label={spoken(t('fire.source.official'), alert.event, timing, t('fireDetail.readAlert'))}
      onPress={() => openAlert(alert.id)}
      style={styles.alert}
    >
      {line}
      <Icon glyph={Chevron} />
    </Press>
  );
}

interface HourHeadlineProps {
  weather: Weather;
  span: FireSpan;
  hour: FireHour;
  isPeak: boolean;
  /** The worst hours of this hour's day. */
  when: string;
}

/** How bad the hour is, and who says so. */
export function HourHeadline({ weather, span, hour, isPeak, when }: HourHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(weather.place.zone);
  const isNow = hour.time === floorHour(times.now);
  return (
    <Readout>
      <Note>{weather.place.name}</Note>
      <Txt size="caption">
        {dotted(formatDayHour(hour.time, times), isNow && t('time.now'), isPeak && t('fireDetail.peak'))}
      </Txt>
      <LevelHeadline rating={hourRating(hour)} />
      {hour.official && <AlertLine alert={hour.official.alert} weather={weather} />}
      <SourceLine source="model">{formatModel(hour)}</SourceLine>
      {!hour.official && span.hours.some(({ fire }) => fire.official) && (
        <Line style={styles.alert}>
          <Note style={styles.words}>{t('fireDetail.noAlert')}</Note>
        </Line>
      )}
      <Txt size="header" style={styles.when}>
        {when}
      </Txt>
    </Readout>
  );
}

const styles = StyleSheet.create({
  alert: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET },
  words: { flex: 1, gap: 2 },
  when: { paddingVertical: 6 },
});
