import { Redirect, useIsFocused } from 'expo-router';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';

import type { Location } from '@/domain/location';
import { useSelectedPlace } from '@/stores/places';

/** For screens about the selected place. With no place at all, the user is sent to add one. */
export function WithPlace({ screen: Screen }: { screen: ComponentType<{ place: Location }> }): ReactNode {
  const selected = useSelectedPlace();
  const focused = useIsFocused();
  // A screen that is out of sight follows a switch of place only once it is shown again.
  const [place, setPlace] = useState(selected);
  if (place !== selected && (focused || !selected)) setPlace(selected);
  const screen = useMemo(() => place && <Screen place={place} />, [Screen, place]);
  return screen ?? (focused && !selected && <Redirect href="/locations" />);
}
