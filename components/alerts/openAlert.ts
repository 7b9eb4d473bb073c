import { router } from 'expo-router';

/** Without an id, the most severe alert. */
export const openAlert = (id?: string): void =>
  router.push({ pathname: '/alerts', params: id ? { id } : {} });
