import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/domain/location';
import { formatAlertTiming } from '@/locales/hazards';
import { dotted, spoken } from '@/locales/values';
import { useWeather } from '@/stores/weather';

import { Disclaimer, Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Press } from '../kit/Press';
import { Section } from '../kit/Section';
import { severityColor, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';
import { AlertBody } from './AlertBody';
import { CheckStatusLine } from './CheckStatusLine';

export function AlertScreen({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const times = useTimeContext(place.zone);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const weather = useWeather(place);
  const open = id ? weather.alerts.find((alert) => alert.id === id) : weather.alerts[0];
  const others = weather.alerts.filter((alert) => alert !== open);

  return (
    // The key starts each alert at the top of the page.
    <Page
      key={open?.id}
      back
      title={t('alerts.title')}
      sample={place.sample}
      lead={<CheckStatusLine weather={weather} />}
    >
      {open ? <AlertBody alert={open} times={times} /> : id && <Txt>{t('alerts.ended')}</Txt>}
      {others.length > 0 && (
        <Section title={t('alerts.others')} testID="other-alerts">
          {others.map((alert) => {
            const facts = [t(`alerts.severity.${alert.severity}`), formatAlertTiming(alert, times)];
            return (
              <Press
                key={alert.id}
                label={spoken(alert.event, ...facts)}
                onPress={() => router.setParams({ id: alert.id })}
              >
                <Txt size="value" color={severityColor(alert.severity, palette)}>
                  {alert.event}
                </Txt>
                <Note>{dotted(...facts)}</Note>
              </Press>
            );
          })}
        </Section>
      )}
      <Section>
        <Disclaimer />
        {weather.alerts.length > 0 && <Note>{t('alerts.noAllClear')}</Note>}
        {open && (
          <Note>{t(`attribution.${place.sample ? 'sample' : open.source === 'US' ? 'nws' : 'eccc'}`)}</Note>
        )}
      </Section>
    </Page>
  );
}
