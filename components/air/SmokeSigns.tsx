import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAirAlert, smokeSpells } from '@/domain/air';
import type { Weather } from '@/domain/weather';
import { formatAlertTiming } from '@/locales/hazards';
import { formatHour, formatMoment } from '@/locales/times';
import { dotted } from '@/locales/values';

import { openAlert } from '../alerts/openAlert';
import { Action } from '../kit/Action';
import { severityColor, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';

/** What the agency itself says of the air, which is known even where the AQI is not. */
export function SmokeSigns({ weather: { place, alerts, hours, now } }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const times = useTimeContext(place.zone);
  const when = (time: number): string => formatMoment(time, times, formatHour);
  const lastHour = hours.at(-1)?.time ?? now;
  return (
    <>
      {alerts.filter(isAirAlert).map((alert) => (
        <Action
          key={alert.id}
          size="caption"
          color={severityColor(alert.severity, palette)}
          label={dotted(alert.event, formatAlertTiming(alert, times))}
          onPress={() => openAlert(alert.id)}
        />
      ))}
      {smokeSpells(hours).map(({ from, to }) => (
        <Txt key={from} size="caption">
          {t(to > lastHour ? 'air.smokeOnward' : from <= now ? 'air.smokeUntil' : 'air.smokeFrom', {
            from: when(from),
            to: when(to),
          })}
        </Txt>
      ))}
    </>
  );
}
