import Down from '@material-design-icons/svg/filled/arrow_downward.svg';
import Up from '@material-design-icons/svg/filled/arrow_upward.svg';
import Bin from '@material-design-icons/svg/filled/delete_outline.svg';
import Pencil from '@material-design-icons/svg/filled/drive_file_rename_outline.svg';

import type { Location } from '@/domain/location';
import { t } from '@/locales/i18n';
import { movePlace } from '@/stores/places';

import type { Glyph } from '../kit/Icon';
import { openRename } from './openPlace';

export interface PlaceAction {
  name: 'moveUp' | 'moveDown' | 'rename' | 'delete';
  label: string;
  glyph: Glyph;
  run(): void;
}

/** The current position stays first and names itself. A sample keeps the name that says it is one. */
export const canRename = (place: Location): boolean => !place.isCurrent && !place.sample;

/** What can be done to a place: as buttons while editing, and as a screen reader's actions on its row. */
export function placeActions(place: Location, onDelete: (place: Location) => void): PlaceAction[] {
  const action = (name: PlaceAction['name'], glyph: Glyph, run: () => void): PlaceAction => ({
    name,
    label: t(`places.edit.${name}`, { name: place.name }),
    glyph,
    run,
  });
  return [
    canRename(place) && action('rename', Pencil, () => openRename(place.id)),
    !place.isCurrent && action('moveUp', Up, () => movePlace(place.id, -1)),
    !place.isCurrent && action('moveDown', Down, () => movePlace(place.id, 1)),
    action('delete', Bin, () => onDelete(place)),
  ].filter((possible) => possible !== false);
}
