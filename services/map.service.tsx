import {
  Camera,
  type CameraRef,
  type CameraStop,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Images,
  Layer,
  type LngLat,
  Map,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CLUSTER_RADIUS, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/radar';
import { createPinCollection, getCameraPadding, toLonLat } from '@/utils/mapGeometry';

import { MapCredits } from './map/MapCredits';
import { MAP_IMAGES } from './map/mapImages';
import { MAP_LAYERS, type SourceId } from './map/mapLayers';
import { buildMapStyle } from './map/mapStyle';
import { getTileProvider } from './map/tileProvider';
import { useMissingTiles } from './map/useMissingTiles';
import { createUserArea } from './map/userArea';
import type { EventMapProps } from './types/radar';

const CAMERA_DURATION_MS = 450;

function renderLayers(sourceId: SourceId): ReactElement[] {
  return MAP_LAYERS[sourceId].map((layer) => <Layer key={layer.id} {...layer} />);
}

function getEventId(feature: Feature): string {
  return String(feature.properties?.eventId);
}

export function DeviceEventMap(props: EventMapProps): ReactElement {
  const { pins, selectedPins, userPosition, viewport, controlsHeight, sheetHeight, onSelect } =
    props;
  const provider = getTileProvider({
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    tileUrl: process.env.EXPO_PUBLIC_MAP_TILE_URL,
  });
  const cameraRef = useRef<CameraRef>(null);
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const duration = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const regionHandlers = useMissingTiles({
    hasProvider: provider !== null,
    isOffline: props.isOffline,
    onChange: props.onMissingTilesChange,
  });

  // `GeoJSONSource` serializes `data` on each render, and passes a string through.
  const eventData = useMemo(() => JSON.stringify(createPinCollection(pins)), [pins]);
  const selectionData = createPinCollection(selectedPins.length === 1 ? selectedPins : []);

  const padding = getCameraPadding(controlsHeight, userPosition ? sheetHeight : 0);
  const viewportStop =
    'bounds' in viewport
      ? { bounds: viewport.bounds, padding }
      : { center: toLonLat(viewport.center), zoom: viewport.zoom, padding };

  function moveCamera(stop: CameraStop): void {
    void cameraRef.current?.setStop({ ...stop, duration, easing: 'ease' });
  }

  const showViewport = useEffectEvent(() => moveCamera(viewportStop));
  // The native camera ignores commands until the style has loaded.
  useEffect(() => {
    if (isStyleLoaded) showViewport();
  }, [viewport, isStyleLoaded]);

  function selectFeatures(features: Feature[], center: LngLat): void {
    onSelect(features.map(getEventId));
    moveCamera({ center, padding: getCameraPadding(controlsHeight, sheetHeight) });
  }

  async function openFeature(feature: Feature | undefined): Promise<void> {
    const source = sourceRef.current;
    if (!source || feature?.geometry.type !== 'Point') return;
    const center = feature.geometry.coordinates as LngLat;
    const { cluster_id: clusterId, point_count: pointCount } = feature.properties ?? {};
    if (clusterId === undefined) return selectFeatures([feature], center);

    const zoom = await source.getClusterExpansionZoom(clusterId);
    if (zoom <= MAX_MAP_ZOOM) return moveCamera({ center, zoom, padding });
    selectFeatures(await source.getClusterLeaves(clusterId, pointCount, 0), center);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Map
        {...regionHandlers}
        testID="event-map"
        mapStyle={buildMapStyle(provider, props.theme)}
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onPress={() => onSelect([])}
        onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      >
        <Camera
          ref={cameraRef}
          initialViewState={viewportStop}
          minZoom={MIN_MAP_ZOOM}
          maxZoom={MAX_MAP_ZOOM}
        />
        <Images images={MAP_IMAGES} />
        <GeoJSONSource id="user" data={createUserArea(userPosition)}>
          {renderLayers('user')}
        </GeoJSONSource>
        <GeoJSONSource
          ref={sourceRef}
          id="events"
          data={eventData}
          cluster
          clusterRadius={CLUSTER_RADIUS}
          clusterMaxZoom={MAX_MAP_ZOOM}
          onPress={(event) => {
            event.stopPropagation();
            // A cluster id is invalid once the data has changed; the press then has no target.
            openFeature(event.nativeEvent.features[0]).catch(() => onSelect([]));
          }}
        >
          {renderLayers('events')}
        </GeoJSONSource>
        <GeoJSONSource id="selection" data={selectionData}>
          {renderLayers('selection')}
        </GeoJSONSource>
      </Map>
      {provider && <MapCredits {...props} provider={provider} />}
    </View>
  );
}
