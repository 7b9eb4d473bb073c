import type { MultiPolygon } from 'geojson';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

import { hasStatus, HttpError } from '@/device/httpTypes';
import { type Alert, rankAlerts } from '@/domain/alerts';
import type { Location } from '@/domain/location';
import { fetchZoneOutline } from '@/sources/nws/zones';
import { sampleWarningArea } from '@/sources/tiles/sampleWarningArea';

import { alertChecks } from './alerts';
import { useNow } from './clock';

export interface WarningArea {
  alert: Alert;
  geometry: MultiPolygon;
}

export interface WarningAreas {
  /** A failed layer keeps the areas that it has. */
  status: 'loading' | 'ready' | 'failed' | 'unavailable';
  /** Most severe first. An alert that came with no outline has no coordinates. */
  areas: WarningArea[];
  checkedAt: number | null;
  retry(): void;
}

/** Zones change about twice a year, so each is fetched once a launch. */
const useOutlines = create<Partial<Record<string, Alert['polygons'] | 'loading' | 'failed'>>>(() => ({}));

const ZONES_AT_ONCE = 3;

async function loadOutlines(zones: readonly string[]): Promise<void> {
  const held = useOutlines.getState();
  const waiting = [...new Set(zones)].filter((zone) => (held[zone] ?? 'failed') === 'failed');
  const mark = (names: string[], state: 'loading' | 'failed'): void =>
    useOutlines.setState(Object.fromEntries(names.map((zone) => [zone, state])));
  mark(waiting, 'loading');
  const work = async (): Promise<void> => {
    for (let zone = waiting.shift(); zone; zone = waiting.shift()) {
      try {
        useOutlines.setState({ [zone]: await fetchZoneOutline(zone) });
      } catch (error) {
        mark([zone], 'failed');
        // One alert can name dozens of zones, and an outage would fail them all in turn.
        if (error instanceof HttpError && !hasStatus(error, 404)) return;
      }
    }
  };
  await Promise.all(Array.from({ length: ZONES_AT_ONCE }, work));
  mark(waiting, 'failed');
}

const zonesOf = (alert: Alert): string[] => (alert.polygons.length > 0 ? [] : alert.zones);

/** Outlines are fetched only while `wanted`. */
export function useWarningAreas(place: Location, wanted: boolean): WarningAreas {
  const { data, problem } = alertChecks.use(place.id);
  const outlines = useOutlines();
  const now = useNow();
  const alerts = useMemo(() => rankAlerts(data?.alerts ?? [], now), [data, now]);
  useEffect(() => {
    if (wanted) void loadOutlines(rankAlerts(data?.alerts ?? [], Date.now()).flatMap(zonesOf));
  }, [data, wanted]);

  const areas = useMemo(
    () =>
      alerts.map((alert, rank): WarningArea => {
        const zones = zonesOf(alert).map((zone) => outlines[zone]);
        const official = [...alert.polygons, ...zones.filter(Array.isArray).flat()];
        const coordinates = place.sample ? sampleWarningArea(place, rank) : official;
        return { alert, geometry: { type: 'MultiPolygon', coordinates } };
      }),
    [alerts, outlines, place],
  );

  const zones = wanted ? alerts.flatMap(zonesOf) : [];
  const states = zones.map((zone) => outlines[zone] ?? 'loading');
  const checkedAt = data?.checkedAt ?? null;
  let status: WarningAreas['status'] = checkedAt === null || states.includes('loading') ? 'loading' : 'ready';
  if (problem || states.includes('failed')) status = problem === 'noCoverage' ? 'unavailable' : 'failed';
  const retry = (): void => void Promise.all([alertChecks.refresh(place.id, 'user'), loadOutlines(zones)]);
  return { status, areas, checkedAt, retry };
}
