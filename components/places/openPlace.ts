import { router } from 'expo-router';

import { selectPlace } from '@/stores/places';

import { openSection } from '../shell/SectionNav';

export function openPlace(id: string): void {
  selectPlace(id);
  openSection('/');
}

export const openRename = (id: string): void => router.push({ pathname: '/locations/[id]', params: { id } });
