import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

import { type Camera, getWorldSize, type Size, toScreen } from './camera';
import { TOWNS } from './geography';
import { drawTileSvg } from './tileSvg';

const MAX_LABEL_ZOOM = 10;
/** Below this zoom, the labels of towns this small would collide with a neighbour's pin. */
const MIN_SMALL_TOWN_ZOOM = 8;
const SMALL_TOWN_RADIUS_KM = 4;
const LABEL_WIDTH = 120;
const LABEL_OFFSET = 27;

const Tile = memo(function Tile(tile: Camera): ReactElement {
  const svg = drawTileSvg(tile, useTheme().isDark);
  return <Image source={`data:image/svg+xml;base64,${btoa(svg)}`} style={styles.tile} />;
});

function getTileIndexes(start: number, length: number): number[] {
  const first = Math.floor(start);
  return Array.from({ length: Math.ceil(start + length) - first }, (_, index) => first + index);
}

/** A sketch of Bavaria and its towns, drawn as SVG tiles. */
export function Backdrop({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const zoom = Math.round(camera.zoom);
  const tileCount = 2 ** zoom;
  const tileSize = getWorldSize(camera.zoom) / tileCount;
  const columns = getTileIndexes(camera.x * tileCount, size.width / tileSize);
  const rows = getTileIndexes(camera.y * tileCount, size.height / tileSize);
  const labelledTowns = TOWNS.filter(
    ({ radiusKm }) =>
      zoom <= MAX_LABEL_ZOOM && (zoom >= MIN_SMALL_TOWN_ZOOM || radiusKm > SMALL_TOWN_RADIUS_KM),
  );

  return (
    <View aria-hidden style={styles.backdrop}>
      {rows.flatMap((row) =>
        columns.map((column) => (
          <View
            key={`${zoom}/${column}/${row}`}
            style={{
              position: 'absolute',
              left: Math.floor((column - camera.x * tileCount) * tileSize),
              top: Math.floor((row - camera.y * tileCount) * tileSize),
              width: Math.ceil(tileSize),
              height: Math.ceil(tileSize),
            }}
          >
            <Tile x={column / tileCount} y={row / tileCount} zoom={zoom} />
          </View>
        )),
      )}
      {labelledTowns.map((town) => {
        const { x, y } = toScreen(town, camera);
        const offset = { left: x - LABEL_WIDTH / 2, top: y + LABEL_OFFSET };
        return (
          <Text
            key={town.name}
            variant="label"
            color="secondaryText"
            style={[styles.label, offset]}
          >
            {town.name}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { flex: 1 },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center', fontSize: 11 },
});
