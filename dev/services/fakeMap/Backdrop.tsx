import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

import { type Camera, getWorldSize, type Size, toScreen } from './camera';
import { TOWNS } from './geography';
import { drawTileSvg } from './tileSvg';

const MAX_LABEL_ZOOM = 10;
const MAX_OVERVIEW_ZOOM = 7;
const LABEL_WIDTH = 120;
const LABEL_OFFSET = { x: 0, y: 27 };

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
  const labelledTowns = zoom <= MAX_LABEL_ZOOM ? TOWNS : [];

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
        const shift = zoom > MAX_OVERVIEW_ZOOM ? LABEL_OFFSET : town.overviewLabelOffset;
        if (!shift) return null;
        const { x, y } = toScreen(town, camera);
        const offset = { left: x + shift.x - LABEL_WIDTH / 2, top: y + shift.y };
        return (
          <Text
            allowFontScaling={false}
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
