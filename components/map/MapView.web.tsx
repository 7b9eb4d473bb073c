import { type GeoJSONSource, type ImageSource, Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/mapView';

import { anchorOf, type Drawn, type MapViewProps, MOVE_MS } from './scene';

function redraw(map: MapLibre, before: readonly Drawn[], after: readonly Drawn[]): void {
  for (const { slot, layers } of before.filter((old) => !after.some((item) => item.slot === old.slot))) {
    for (const { id } of layers) map.removeLayer(id);
    map.removeSource(slot);
  }
  for (const { slot, source, layers } of after) {
    const old = before.find((item) => item.slot === slot)?.source;
    if (!old) {
      map.addSource(slot, source);
      for (const layer of layers) map.addLayer(layer, anchorOf(slot));
    } else if (source.type === 'geojson' && old.type === 'geojson') {
      if (source.data !== old.data) void map.getSource<GeoJSONSource>(slot)?.setData(source.data);
    } else if (source.type === 'image' && old.type === 'image' && source !== old) {
      const picture = map.getSource<ImageSource>(slot);
      if (source.url === old.url) picture?.setCoordinates(source.coordinates);
      else picture?.updateImage(source);
    }
  }
}

export function MapView({ baseStyle, drawn, goal, label, onMove, onTap, onFail }: MapViewProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const shown = useRef<readonly Drawn[]>([]);
  const [map, setMap] = useState<MapLibre>();
  const moved = useEffectEvent(onMove);
  const tapped = useEffectEvent(onTap);

  const create = useEffectEvent((container: HTMLElement): MapLibre | void => {
    setWorkerUrl(new URL('/maplibre/worker.js', location.href).href);
    try {
      return new MapLibre({
        container,
        style: baseStyle,
        center: goal,
        zoom: goal.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        // Fading labels would repaint the map without pause while the timeline plays.
        fadeDuration: 0,
        locale: { 'Map.Title': label },
      });
    } catch {
      // The browser has no WebGL 2.
      onFail();
    }
  });

  useEffect(() => {
    const container = frame.current;
    const created = container && create(container);
    if (!created) return;
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.getCanvas().style.position = 'absolute';
    created.on('style.load', () => setMap(created));
    created.on('click', ({ lngLat }) => tapped({ lat: lngLat.lat, lon: lngLat.lng }));
    created.on('moveend', () => {
      const { lat, lng } = created.getCenter();
      if (!created.isMoving()) moved({ lat, lon: lng, zoom: created.getZoom() });
    });
    created.on('render', () => container.setAttribute('aria-busy', 'true'));
    created.on('idle', () => container.setAttribute('aria-busy', 'false'));
    // Its errors quote tile addresses, which say where the user is looking, so they stay out of the console.
    created.on('error', () => undefined);
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    redraw(map, shown.current, drawn);
    shown.current = drawn;
  }, [map, drawn]);

  useEffect(() => {
    // A move that a resize interrupts would stop short, so the new size is taken first.
    map?.resize().easeTo({ center: goal, zoom: goal.zoom, duration: MOVE_MS });
  }, [map, goal]);

  return <div ref={frame} data-testid="map" style={FRAME} />;
}

const FRAME = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
  cursor: 'grab',
} as const;
