import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  ImageSource,
  Layer,
  Map,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/mapView';

import { anchorOf, type Drawn, type MapViewProps, MOVE_MS } from './scene';

const DrawnSlot = memo(function DrawnSlot({ slot, source, layers }: Drawn): ReactNode {
  const marks = layers.map((layer) => <Layer key={layer.id} {...layer} beforeId={anchorOf(slot)} />);
  return source.type === 'image' ? (
    <ImageSource id={slot} url={source.url} coordinates={source.coordinates}>
      {marks}
    </ImageSource>
  ) : (
    <GeoJSONSource
      // The native source keeps its inline data when it is given a file.
      key={typeof source.data}
      id={slot}
      data={source.data}
    >
      {marks}
    </GeoJSONSource>
  );
});

export function MapView({ baseStyle, drawn, goal, label, onMove, onTap, onFail }: MapViewProps): ReactNode {
  const camera = useRef<CameraRef>(null);
  const [start] = useState(goal);
  const [loaded, setLoaded] = useState(false);

  // The native camera takes no orders until its map has loaded.
  useEffect(() => {
    if (loaded) camera.current?.easeTo({ center: [goal.lon, goal.lat], zoom: goal.zoom, duration: MOVE_MS });
  }, [loaded, goal]);

  return (
    <Map
      testID="map"
      accessibilityLabel={label}
      mapStyle={baseStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onDidFailLoadingMap={onFail}
      onPress={({ nativeEvent: { lngLat } }) => onTap({ lon: lngLat[0], lat: lngLat[1] })}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        loaded && onMove({ lon: center[0], lat: center[1], zoom })
      }
    >
      <Camera
        ref={camera}
        initialViewState={{ center: [start.lon, start.lat], zoom: start.zoom }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {drawn.map((item) => (
        <DrawnSlot key={item.slot} {...item} />
      ))}
    </Map>
  );
}
