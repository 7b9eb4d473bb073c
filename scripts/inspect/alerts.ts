import { rankAlerts } from '@/domain/alerts';
import { officialLevel } from '@/domain/fire/official';

import { AGENCIES } from './agencies';
import { choose, type Invocation, isoTime, nowOf } from './input';

export function inspect(invocation: Invocation): unknown {
  const [agency, file] = invocation.args;
  const now = nowOf(invocation);
  return rankAlerts(choose('agency', AGENCIES, agency).alerts(file, now), now).map((alert) => ({
    event: alert.event,
    severity: alert.severity,
    effective: isoTime(alert.effective),
    expires: isoTime(alert.expires),
    fireLevel: officialLevel(alert),
    headline: alert.headline,
    id: alert.id,
  }));
}
