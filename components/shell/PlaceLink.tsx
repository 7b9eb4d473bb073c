import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { findPlace, selectPlace } from '@/stores/places';

/** `fireweather://place/<id>` opens Home at that place, if it still exists. */
export function PlaceLink(): null {
  const { id } = useLocalSearchParams<{ id: string }>();
  useEffect(() => {
    if (findPlace(id)) selectPlace(id);
    router.dismissTo('/');
  }, [id]);
  return null;
}
