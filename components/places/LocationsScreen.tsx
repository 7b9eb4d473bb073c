import Done from '@material-design-icons/svg/filled/check.svg';
import Edit from '@material-design-icons/svg/filled/edit.svg';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/domain/location';
import { deletePlace, restorePlace, usePlaces } from '@/stores/places';

import { deferred } from '../kit/deferred';
import { IconButton } from '../kit/Icon';
import { Page } from '../kit/Page';
import { NoPlaces } from './NoPlaces';
import { PlaceSearch } from './PlaceSearch';
import { UndoBar } from './UndoBar';

// The list brings the gesture libraries, which the first run does not need.
const PlaceList = deferred(async () => (await import('./PlaceList')).PlaceList);

export function LocationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { places } = usePlaces();
  const [editing, setEditing] = useState(false);
  const [deleted, setDeleted] = useState<Location[]>([]);
  const lastDeleted = deleted.at(-1);

  useFocusEffect(useCallback(() => () => setDeleted((before) => (before.length > 0 ? [] : before)), []));
  if (editing && places.length === 0) setEditing(false);

  const remove = useCallback((place: Location): void => {
    deletePlace(place.id);
    setDeleted((earlier) => [...earlier, place]);
  }, []);

  const undo = (place: Location): void => {
    restorePlace(place);
    setDeleted(deleted.slice(0, -1));
  };

  const list = <PlaceList places={places} editing={editing} onDelete={remove} />;
  return (
    <Page
      title={t('tabs.locations')}
      scroll={false}
      right={
        places.length > 0 && (
          <IconButton
            glyph={editing ? Done : Edit}
            size={26}
            label={t(editing ? 'places.edit.done' : 'places.edit.start')}
            onPress={() => setEditing(!editing)}
          />
        )
      }
    >
      {editing ? list : <PlaceSearch>{places.length > 0 ? list : <NoPlaces />}</PlaceSearch>}
      {lastDeleted && <UndoBar name={lastDeleted.name} onUndo={() => undo(lastDeleted)} />}
    </Page>
  );
}
