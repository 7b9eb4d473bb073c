import { initReactI18next } from 'react-i18next';

import { i18n } from '@/locales/i18n';

import { network } from './network';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'Asia/Tokyo' }],
}));
jest.mock('expo/fetch', () => ({
  fetch: (url, init) => jest.requireActual('./network').network.fetch(url, init),
}));

initReactI18next.init(i18n);

beforeEach(() => network.reset());
