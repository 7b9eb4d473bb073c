import { Redirect, useIsFocused } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Location } from '@/domain/location';
import { useSelectedPlace } from '@/stores/places';

/** For screens about the selected place. With no place at all, the user is sent to add one. */
export function WithPlace({ screen: Screen }: { screen: ComponentType<{ place: Location }> }): ReactNode {
  const place = useSelectedPlace();
  const focused = useIsFocused();
  return place ? <Screen place={place} /> : focused && <Redirect href="/locations" />;
}
