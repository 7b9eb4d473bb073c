import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/domain/location';
import { spoken } from '@/locales/values';

import { IconButton } from '../kit/Icon';
import { ems, useLayout, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { placeActions } from './placeActions';
import { useColumn } from './useColumn';

interface EditRowProps {
  place: Location;
  places: readonly Location[];
  onDelete(place: Location): void;
}

export function EditRow({ place, places, onDelete }: EditRowProps): ReactNode {
  const { t } = useTranslation();
  const { faint } = usePalette();
  const { fontScale } = useLayout();
  const column = useColumn();
  const position = t('places.edit.position', { position: places.indexOf(place) + 1, total: places.length });
  // Dimmed but not disabled, since a disabled button would drop the keyboard's focus.
  const atEnd: Partial<Record<string, boolean>> = {
    moveUp: place === places.find((other) => !other.isCurrent),
    moveDown: place === places.at(-1),
  };
  return (
    <View style={[column, styles.row]} testID="edit-row">
      <Txt size="header" style={[styles.name, { flexBasis: ems(130, fontScale) }]}>
        {place.name}
      </Txt>
      <View style={styles.buttons}>
        {placeActions(place, onDelete).map(({ name, label, glyph, run }) => (
          <IconButton
            key={name}
            glyph={glyph}
            size={24}
            color={atEnd[name] ? faint : undefined}
            label={spoken(label, name in atEnd && position)}
            onPress={run}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 10 },
  name: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
