import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Daylight, minutesLeft } from '@/domain/daylight';
import { clamp } from '@/domain/numbers';
import { MINUTE } from '@/domain/time';
import { t as translate } from '@/locales/i18n';
import { formatTime, type TimeContext } from '@/locales/times';
import { spoken } from '@/locales/values';

import { deferred } from '../kit/deferred';
import { Note } from '../kit/Note';
import { Line } from '../kit/Section';
import { Txt } from '../kit/Txt';

// The gesture libraries load late, into a box that already has its height.
const SunArc = deferred(async () => (await import('./SunArc')).SunArc);
const ARC_HEIGHT = 116;

const STEP = 30 * MINUTE;

function describe(daylight: Daylight, time: number): string {
  if (time > daylight.sunset) return translate('sun.over');
  const total = minutesLeft(daylight, time);
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  const span = translate(
    total < 60 ? 'sun.minutes' : parts.minutes ? 'sun.hoursAndMinutes' : 'sun.hours',
    parts,
  );
  return translate(time < daylight.sunrise ? 'sun.ahead' : 'sun.left', { span });
}

/** The chosen time lives here, so that a drag draws nothing else again. */
export function SunSlider({ daylight, times }: { daylight: Daylight; times: TimeContext }): ReactNode {
  const { t } = useTranslation();
  const { sunrise, sunset } = daylight;
  const [chosen, choose] = useState<number | null>(null);
  const onArc = (time: number): number => clamp(time, sunrise, sunset);
  const time = onArc(chosen ?? times.now);
  const when = chosen === null ? t('time.now') : formatTime(time, times);
  const reading = describe(daylight, chosen === null ? times.now : time);

  const later = onArc((Math.floor(time / STEP) + 1) * STEP);
  const earlier = onArc((Math.ceil(time / STEP) - 1) * STEP);
  const keys: Record<string, number | null> = {
    ...{ ArrowRight: later, ArrowUp: later, ArrowLeft: earlier, ArrowDown: earlier },
    ...{ Home: sunrise, End: sunset, Escape: null },
  };
  // React Native's types lack the key events that its web build passes on.
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      const target = keys[event.key];
      if (target === undefined) return;
      event.preventDefault();
      choose(target);
    },
  } as object;

  return (
    <>
      <View
        accessible
        // iOS makes a view adjustable only under this name.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t('sun.marker')}
        aria-valuemin={0}
        aria-valuemax={minutesLeft(daylight, sunrise)}
        aria-valuenow={Math.floor((time - sunrise) / MINUTE)}
        aria-valuetext={spoken(when, reading)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          choose(nativeEvent.actionName === 'increment' ? later : earlier)
        }
        onBlur={() => choose(null)}
        {...keyboard}
        style={styles.arc}
      >
        <SunArc {...daylight} height={ARC_HEIGHT} now={times.now} chosen={chosen} onChoose={choose} />
      </View>
      <Line spread>
        <Note>{t('sun.sunrise', { time: formatTime(sunrise, times) })}</Note>
        <Note>{t('sun.sunset', { time: formatTime(sunset, times) })}</Note>
      </Line>
      <Txt size="caption">{when}</Txt>
      <Txt size="header">{reading}</Txt>
    </>
  );
}

const styles = StyleSheet.create({
  arc: { height: ARC_HEIGHT },
});
