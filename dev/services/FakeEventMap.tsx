import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { EventMapProps } from '@/services/types/radar';
import { getCameraPadding, type MapViewport } from '@/utils/mapGeometry';

import { Backdrop } from './fakeMap/Backdrop';
import { type Camera, fitCamera, panCamera, toScreen, zoomCamera } from './fakeMap/camera';
import { buildClusterIndex, getPinGroups, type PinGroup } from './fakeMap/clusters';
import { Marker, UserArea } from './fakeMap/Markers';

const LABELS = {
  de: { map: 'Karte', zoomIn: 'Vergrößern', zoomOut: 'Verkleinern' },
  en: { map: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
};

/** Replaces MapLibre in Expo Go, browsers and tests. Each pin is a labelled button. */
export function FakeEventMap(props: EventMapProps): ReactElement {
  const { pins, userPosition, viewport, controlsHeight, sheetHeight, isOffline } = props;
  const { translator, onSelect, onMissingTilesChange } = props;
  const labels = LABELS[translator.language];
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  // A camera that the user has moved applies until `viewport` changes.
  const [moved, setMoved] = useState<{ viewport: MapViewport; camera: Camera }>();
  const padding = getCameraPadding(controlsHeight, userPosition ? sheetHeight : 0);
  const fittedCamera = fitCamera(viewport, size, padding);
  const camera = moved?.viewport === viewport ? moved.camera : fittedCamera;

  const clusterIndex = useMemo(() => buildClusterIndex(pins), [pins]);
  const clusterZoom = Math.round(camera.zoom);
  const groups = useMemo(
    () => getPinGroups(clusterIndex, clusterZoom),
    [clusterIndex, clusterZoom],
  );

  // Offline, the stand-in acts like a map without cached tiles.
  useEffect(() => onMissingTilesChange(isOffline), [isOffline, onMissingTilesChange]);

  function moveCamera(getCamera: (current: Camera) => Camera): void {
    setMoved((current) => ({
      viewport,
      camera: getCamera(current?.viewport === viewport ? current.camera : fittedCamera),
    }));
  }

  function changeZoom(zoomChange: number): void {
    const anchor = { x: size.width / 2, y: (padding.top + size.height - padding.bottom) / 2 };
    moveCamera((current) => zoomCamera(current, zoomChange, anchor));
  }

  function openGroup({ position: center, pins: groupPins, expansionZoom }: PinGroup): void {
    if (expansionZoom !== null) {
      moveCamera(() => fitCamera({ center, zoom: expansionZoom }, size, padding));
      return;
    }
    onSelect(groupPins.map((pin) => pin.eventId));
    const paddingWithSheet = getCameraPadding(controlsHeight, sheetHeight);
    moveCamera(({ zoom }) => fitCamera({ center, zoom }, size, paddingWithSheet));
  }

  function renderGroup(group: PinGroup): ReactElement | null {
    const point = toScreen(group.position, camera);
    const isVisible =
      Math.abs(point.x - size.width / 2) < size.width / 2 + MIN_TOUCH_SIZE &&
      Math.abs(point.y - size.height / 2) < size.height / 2 + MIN_TOUCH_SIZE;
    if (!isVisible) return null;
    const count = group.pins.length;
    const singlePin = count === 1 ? group.pins[0] : undefined;
    return (
      <Marker
        key={group.key}
        point={point}
        label={singlePin?.label ?? translator.t('radar.eventCount', { count })}
        content={singlePin?.category ?? count}
        isSelected={group.pins.some((pin) => pin.eventId === props.selectedPins[0]?.eventId)}
        onPress={() => openGroup(group)}
      />
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX: x, changeY: y }) =>
        moveCamera((current) => panCamera(current, { x, y })),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX: x, focalY: y }) =>
        moveCamera((current) => zoomCamera(current, Math.log2(scaleChange), { x, y })),
      ),
  );

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.map}>
          <Pressable
            accessibilityRole="image"
            accessibilityLabel={labels.map}
            onPress={() => onSelect([])}
            style={[styles.map, isOffline && styles.faded]}
          >
            <Backdrop camera={camera} size={size} />
          </Pressable>
          {userPosition && <UserArea position={userPosition} camera={camera} />}
          {groups.map(renderGroup)}
        </View>
      </GestureDetector>
      <View style={[styles.zoomButtons, { top: controlsHeight + spacing.xs }]}>
        <IconButton icon="plus" accessibilityLabel={labels.zoomIn} onPress={() => changeZoom(1)} />
        <IconButton
          icon="minus"
          accessibilityLabel={labels.zoomOut}
          onPress={() => changeZoom(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', zIndex: 0 },
  faded: { opacity: 0.45 },
  zoomButtons: { position: 'absolute', right: spacing.lg, gap: spacing.sm },
});
