import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Units } from '@/domain/units';
import type { TimeContext } from '@/locales/times';
import { useNow } from '@/stores/clock';
import { useSettings } from '@/stores/settings';

export const useUnits = (): Units =>
  useSettings(useShallow(({ tempUnit, windUnit, pressureUnit }) => ({ tempUnit, windUnit, pressureUnit })));

export function useTimeContext(zone: string): TimeContext {
  const clock = useSettings((settings) => settings.clock);
  const now = useNow();
  return useMemo(() => ({ zone, clock, now }), [zone, clock, now]);
}
