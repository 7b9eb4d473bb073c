import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOldIssue } from '@/domain/snapshot';
import { isOlderThan, MINUTE } from '@/domain/time';
import type { Weather } from '@/domain/weather';
import { formatMoment } from '@/locales/times';
import { dotted } from '@/locales/values';
import { alertChecks } from '@/stores/alerts';
import { forecasts } from '@/stores/forecasts';
import { refreshNow } from '@/stores/scheduler';

import { Retry } from '../kit/Action';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';

/** Longer than the gap between automatic refreshes. */
const OVERDUE_AFTER = 35 * MINUTE;

/** Says how old the forecast is, whenever it might not be the latest. */
export function UpdatedNotice({ weather: { place, snapshot, stale, now } }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(place.zone);
  const { problem, fetching } = forecasts.use(place.id);
  // Alerts are checked more often than the forecast, so they are the first to show that the network is gone.
  const offline = alertChecks.use(place.id).problem === 'failed';
  if (!snapshot || !(problem || offline || stale || isOlderThan(snapshot.fetchedAt, OVERDUE_AFTER, now)))
    return null;
  return (
    <View style={styles.notice} testID="updated">
      <Line style={styles.line}>
        {stale && <Tag>{t('home.stale')}</Tag>}
        <Txt size="caption" centered style={styles.words}>
          {dotted(
            t('home.lastUpdated', { time: formatMoment(snapshot.fetchedAt, times) }),
            isOldIssue(snapshot, now) &&
              t('home.oldIssue', { time: formatMoment(snapshot.issuedAt ?? now, times) }),
          )}
        </Txt>
      </Line>
      {problem && <Retry busy={fetching} onPress={() => refreshNow('user')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', paddingHorizontal: 16, paddingTop: 8 },
  line: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
