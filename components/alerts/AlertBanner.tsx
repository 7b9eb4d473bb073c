import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { type Alert, eventsToName } from '@/domain/alerts';
import type { Weather } from '@/domain/weather';
import { formatAlertTiming } from '@/locales/hazards';
import { dotted, spoken } from '@/locales/values';

import { Icon } from '../kit/Icon';
import { Press } from '../kit/Press';
import { severityColor, useLayout, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useAnnouncement } from '../kit/useAnnouncement';
import { useTimeContext } from '../kit/useWording';
import { CheckStatusLine } from './CheckStatusLine';
import { openAlert } from './openAlert';

function TopAlert({ top, weather: { alerts, place } }: { top: Alert; weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { gutter } = useLayout();
  const times = useTimeContext(place.zone);
  useAnnouncement(top.event);
  const named = eventsToName(alerts);
  const also = named.length > 0 && t('alerts.also', { events: spoken(...named) });
  const facts = [
    top.severity !== 'Unknown' && t(`alerts.severity.${top.severity}`),
    formatAlertTiming(top, times),
    alerts.length > 1 && t('alerts.more', { count: alerts.length - 1 }),
  ];
  return (
    <Press
      testID="alert-banner"
      label={spoken(top.event, ...facts, also)}
      onPress={() => openAlert()}
      style={[
        styles.banner,
        { backgroundColor: severityColor(top.severity, palette), paddingHorizontal: gutter },
      ]}
    >
      <View style={styles.words}>
        <Txt size="header" color={palette.page}>
          {top.event}
        </Txt>
        <Txt size="fine" color={palette.page}>
          {dotted(...facts)}
        </Txt>
        {also && (
          <Txt size="caption" color={palette.page}>
            {also}
          </Txt>
        )}
      </View>
      <Icon glyph={Chevron} color={palette.page} />
    </Press>
  );
}

export function AlertBanner({ weather }: { weather: Weather }): ReactNode {
  const [top] = weather.alerts;
  return (
    <View aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      {top && <TopAlert top={top} weather={weather} />}
      <CheckStatusLine weather={weather} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: 9, gap: 8 },
  words: { flex: 1 },
});
