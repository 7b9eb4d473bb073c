import { router } from 'expo-router';

/** With a date, that day's hours; without, the next 48. */
export const openFireDetail = (date?: string): void =>
  router.push({ pathname: '/fire-risk', params: date ? { date } : {} });
