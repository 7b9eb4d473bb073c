import Warning from '@material-design-icons/svg/filled/warning.svg';
import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { tick } from '@/device/haptics';
import type { Location } from '@/domain/location';
import type { Weather } from '@/domain/weather';
import { dayRating } from '@/locales/hazards';
import { formatTemp } from '@/locales/values';

import { FireChip } from '../fire/FireChip';
import { Icon } from '../kit/Icon';
import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { ems, severityColor, useLayout, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useUnits } from '../kit/useWording';
import { openPlace, openRename } from './openPlace';
import { canRename, placeActions } from './placeActions';
import { SwipeToDelete } from './SwipeToDelete';
import { useColumn } from './useColumn';
import { useRowWording } from './useRowWording';

interface PlaceRowProps {
  weather: Weather;
  onDelete(place: Location): void;
}

export const PlaceRow = memo(function PlaceRow({ weather, onDelete }: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const units = useUnits();
  const { tight, fontScale } = useLayout();
  const column = useColumn();
  const { place, current, today, alerts } = weather;
  const { selected, alertLine, tags, note, label } = useRowWording(weather);
  const actions = placeActions(place, onDelete);
  const alertColor = alerts[0] && severityColor(alerts[0].severity, palette);
  // In a browser, a drag with the mouse ends in a click.
  const swiped = useRef(false);

  const rename = (): void => {
    if (swiped.current || !canRename(place)) return;
    tick();
    openRename(place.id);
  };

  return (
    <SwipeToDelete onSwipeStart={() => (swiped.current = true)} onDelete={() => onDelete(place)}>
      <Press
        testID="place"
        label={label}
        onPressIn={() => (swiped.current = false)}
        onPress={() => swiped.current || openPlace(place.id)}
        onLongPress={rename}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        style={[column, styles.row]}
      >
        <View style={[styles.words, { flexBasis: ems(170, fontScale) }]}>
          {place.isCurrent && <Txt size="caption">{t('places.position.mine')}</Txt>}
          <Txt size="value" style={selected && styles.underlined}>
            {place.name}
          </Txt>
          {alertLine && (
            <View style={styles.alert}>
              <Icon glyph={Warning} size={16} color={alertColor} />
              <Txt size="caption" color={alertColor} style={styles.shrinks}>
                {alertLine}
              </Txt>
            </View>
          )}
          {(tags.length > 0 || note !== '') && (
            <Line>
              {tags.map((tag) => (
                <Tag key={tag}>{tag}</Tag>
              ))}
              {note !== '' && <Note style={styles.shrinks}>{note}</Note>}
            </Line>
          )}
        </View>
        <View style={styles.values}>
          <Txt size={tight ? 'value' : 'row'} muted={weather.stale}>
            {formatTemp(current.tempC, units)}
          </Txt>
          <FireChip rating={dayRating(today.fire)} modelHigher={today.fire.modelHigher} />
        </View>
      </Press>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, paddingVertical: 12, userSelect: 'none' },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  values: { alignItems: 'flex-end', marginLeft: 'auto', gap: 2 },
  alert: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinks: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
