import { router } from 'expo-router';

import type { StationProvider } from '@/domain/station';

export const openProviderPicker = (): void => router.push('/station/connect');

export const openCredentialForm = (provider: StationProvider): void =>
  router.push(`/station/connect/${provider}`);
