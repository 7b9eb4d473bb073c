import type { FeatureKind } from '@/domain/features';
import type { Location } from '@/domain/location';
import { t } from '@/locales/i18n';
import { formatAge } from '@/locales/times';
import { dotted, formatNumber } from '@/locales/values';
import type { FeatureLayer } from '@/stores/featureLayers';
import type { WarningAreas } from '@/stores/warningAreas';

/** What a layer holds and how old it is. */
export function featureStatus(kind: FeatureKind, layer: FeatureLayer, now: number): string {
  if (layer.status === 'loading') return t('loading');
  if (layer.count === 0) return layer.status === 'ready' ? t('map.state.none') : '';
  const age =
    layer.asOf === null ? t('map.state.undated') : t('map.state.newest', { age: formatAge(layer.asOf, now) });
  return dotted(
    layer.own && t('map.state.own', { total: formatNumber(layer.parts[0]?.length ?? 0) }),
    layer.sample && t('map.state.madeUp'),
    layer.bundled && t('map.state.bundled'),
    kind !== 'burnScar' && age,
  );
}

export function warningStatus(
  { status, areas, checkedAt }: WarningAreas,
  place: Location,
  now: number,
): string {
  if (status === 'unavailable') return t('alerts.notAvailable');
  if (status === 'loading') return t('loading');
  const undrawn = areas.filter(({ geometry }) => geometry.coordinates.length === 0).length;
  return dotted(
    areas.length > 0
      ? t('map.state.alerts', { count: areas.length, place: place.name })
      : status === 'ready' && t('map.state.none'),
    undrawn > 0 && t('map.state.noOutline', { count: undrawn }),
    checkedAt !== null && t('map.state.checked', { age: formatAge(checkedAt, now) }),
  );
}
