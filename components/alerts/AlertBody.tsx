import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alert } from '@/domain/alerts';
import { formatMoment, formatTime, type TimeContext } from '@/locales/times';
import { localDate } from '@/domain/time';
import { dotted } from '@/locales/values';

import { Fact } from '../kit/Fact';
import { Line, Section } from '../kit/Section';
import { severityColor, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';

export function AlertBody({ alert, times }: { alert: Alert; times: TimeContext }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const withDay = (time: number): string =>
    localDate(time, times.zone) === localDate(times.now, times.zone)
      ? t('time.dayAndTime', { day: t('time.today'), time: formatTime(time, times) })
      : formatMoment(time, times);
  const prose = [
    ['instruction', alert.instruction],
    ['description', alert.description],
    ['area', alert.area],
    ['issued', dotted(alert.issuedAt !== null && withDay(alert.issuedAt), alert.sender)],
  ] as const;

  return (
    <>
      <Section>
        <Txt size="row" role="heading" aria-level={2} color={severityColor(alert.severity, palette)}>
          {alert.event}
        </Txt>
        {alert.headline && <Txt selectable>{alert.headline}</Txt>}
        {alert.summary && (
          <Txt size="caption" selectable>
            {alert.summary}
          </Txt>
        )}
      </Section>
      <Line style={styles.facts}>
        <Fact size="value" name={t('alerts.field.effective')} value={withDay(alert.effective)} />
        <Fact
          size="value"
          name={t('alerts.field.expires')}
          value={alert.expires === null ? t('alerts.untilFurtherNotice') : withDay(alert.expires)}
        />
        <Fact size="value" name={t('alerts.field.severity')} value={t(`alerts.severity.${alert.severity}`)} />
      </Line>
      {prose.map(
        ([field, words]) =>
          Boolean(words) && (
            <Section key={field} title={t(`alerts.field.${field}`)}>
              <Txt selectable>{words}</Txt>
            </Section>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: 32, rowGap: 16 },
});
