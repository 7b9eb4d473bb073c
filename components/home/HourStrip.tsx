import Earlier from '@material-design-icons/svg/filled/chevron_left.svg';
import Later from '@material-design-icons/svg/filled/chevron_right.svg';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Weather, WeatherHour } from '@/domain/weather';
import { hourRating } from '@/locales/hazards';

import { ChipKey } from '../fire/ChipKey';
import { IconButton } from '../kit/Icon';
import { Note } from '../kit/Note';
import { Line, Section } from '../kit/Section';
import { useLayout } from '../kit/theme';
import { HourCell } from './HourCell';

const HOURS_A_STEP = 5;

export function HourStrip({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const list = useRef<FlashListRef<WeatherHour>>(null);
  const { hours, place, current } = weather;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [place.id]);

  const step = (by: number): void => {
    const first = list.current?.getFirstVisibleIndex() ?? 0;
    void list.current?.scrollToIndex({
      index: Math.min(Math.max(first + by, 0), hours.length - 1),
      animated: true,
    });
  };

  return (
    <Section title={t('home.next48')} testID="hours">
      <FlashList
        ref={list}
        horizontal
        tabIndex={0}
        role="group"
        aria-label={t('home.next48')}
        data={hours}
        drawDistance={120}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(hour) => String(hour.time)}
        renderItem={({ item, index }) => (
          <HourCell
            hour={index === 0 ? { ...item, tempC: current.tempC } : item}
            place={place}
            isNow={index === 0}
          />
        )}
      />
      <View style={styles.foot}>
        <View style={styles.key}>
          <ChipKey ratings={hours.map((hour) => hourRating(hour.fire))} />
          {hours.some((hour) => hour.estimated.includes('rh')) && <Note>{t('home.estimatedHours')}</Note>}
        </View>
        {wide && (
          <Line>
            <IconButton glyph={Earlier} label={t('home.earlierHours')} onPress={() => step(-HOURS_A_STEP)} />
            <IconButton glyph={Later} label={t('home.laterHours')} onPress={() => step(HOURS_A_STEP)} />
          </Line>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center' },
  key: { flex: 1 },
});
