import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Theme } from '@/constants/theme';

import type { TileProvider } from './tileProvider';

/** The style is inline and has no glyphs or sprite, so it loads without a network. */
export function buildMapStyle(provider: TileProvider | null, theme: Theme): StyleSpecification {
  const background: LayerSpecification = {
    id: 'background',
    type: 'background',
    paint: { 'background-color': theme.colors.surface },
  };
  if (!provider) return { version: 8, sources: {}, layers: [background] };
  const tileUrl = theme.isDark ? provider.darkUrl : provider.lightUrl;
  return {
    version: 8,
    sources: { tiles: { type: 'raster', tiles: [tileUrl], tileSize: 512 } },
    layers: [background, { id: 'tiles', type: 'raster', source: 'tiles' }],
  };
}
