import type {
  CircleLayerSpecification,
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import {
  CLUSTER_PIN_RADIUS,
  PIN_HALO_WIDTH,
  PIN_RADIUS,
  PIN_STROKE_WIDTH,
  SELECTED_PIN_RADIUS,
  USER_DOT_RADIUS,
} from '@/constants/radar';
import { lightTheme } from '@/constants/theme';
import { EVENT_CATEGORIES } from '@/utils/eventFilters';

export type SourceId = 'events' | 'selection' | 'user';
type CircleColor = NonNullable<CircleLayerSpecification['paint']>['circle-color'];

// Pins carry white icons, so they keep the light theme's colours on a dark map.
const { colors } = lightTheme;

/** The bundled images have three pixels per point. */
const IMAGE_SCALE = 1 / 3;
/** In image pixels, because `icon-size` scales `icon-offset`. */
const DIGIT_WIDTH = 26;
const MAX_DIGIT_COUNT = 4;
const HALO_OPACITY = 0.22;

const IS_CLUSTER: FilterSpecification = ['has', 'point_count'];
const IS_PIN: FilterSpecification = ['has', 'category'];
const IS_POINT: FilterSpecification = ['==', ['geometry-type'], 'Point'];
const IS_POLYGON: FilterSpecification = ['==', ['geometry-type'], 'Polygon'];
const ALWAYS_VISIBLE = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };

const CATEGORY_COLOR = [
  'match',
  ['get', 'category'],
  ...EVENT_CATEGORIES.flatMap((category) => [category, colors[category]]),
  colors.accent,
] as unknown as CircleColor;

interface Circle {
  source: SourceId;
  name: string;
  filter: FilterSpecification;
  color: CircleColor;
  radius: number;
}

function buildDiscLayer({ source, name, filter, color, radius }: Circle): LayerSpecification {
  const paint = {
    'circle-color': color,
    'circle-radius': radius,
    'circle-stroke-color': colors.onImage,
    'circle-stroke-width': PIN_STROKE_WIDTH,
  };
  return { id: `${source}-${name}-disc`, type: 'circle', source, filter, paint };
}

function buildHaloLayer({ source, name, filter, color, radius }: Circle): LayerSpecification {
  const paint = {
    'circle-color': color,
    'circle-radius': radius + PIN_HALO_WIDTH,
    'circle-opacity': HALO_OPACITY,
  };
  return { id: `${source}-${name}-halo`, type: 'circle', source, filter, paint };
}

function buildIconLayer({ source, name, filter, radius }: Circle): SymbolLayerSpecification {
  return {
    id: `${source}-${name}-icon`,
    type: 'symbol',
    source,
    filter,
    layout: {
      ...ALWAYS_VISIBLE,
      'icon-image': ['get', 'category'],
      'icon-size': (IMAGE_SCALE * radius) / SELECTED_PIN_RADIUS,
    },
  };
}

/**
 * Returns one layer per digit of the counts that have `digitCount` digits. A text layer would need
 * a glyph download, and its failure hides every layer of the source.
 */
function buildCountLayers(digitCount: number): SymbolLayerSpecification[] {
  return Array.from({ length: digitCount }, (_, index) => ({
    id: `events-count-${digitCount}-${index}`,
    type: 'symbol',
    source: 'events',
    filter: [
      'all',
      ['has', 'point_count'],
      ['>=', ['get', 'point_count'], 10 ** (digitCount - 1)],
      ['<', ['get', 'point_count'], 10 ** digitCount],
    ],
    layout: {
      ...ALWAYS_VISIBLE,
      'icon-image': [
        'concat',
        'digit-',
        [
          'to-string',
          ['%', ['floor', ['/', ['get', 'point_count'], 10 ** (digitCount - 1 - index)]], 10],
        ],
      ],
      'icon-offset': [(index - (digitCount - 1) / 2) * DIGIT_WIDTH, 0],
      'icon-size': IMAGE_SCALE,
    },
  }));
}

const pin: Circle = {
  source: 'events',
  name: 'pin',
  filter: IS_PIN,
  color: CATEGORY_COLOR,
  radius: PIN_RADIUS,
};
const cluster: Circle = {
  source: 'events',
  name: 'cluster',
  filter: IS_CLUSTER,
  color: colors.accent,
  radius: CLUSTER_PIN_RADIUS,
};
const selectedPin: Circle = { ...pin, source: 'selection', radius: SELECTED_PIN_RADIUS };
const userDot: Circle = {
  source: 'user',
  name: 'dot',
  filter: IS_POINT,
  color: colors.accent,
  radius: USER_DOT_RADIUS,
};

/** The layers of each source, from bottom to top. */
export const MAP_LAYERS: Record<SourceId, LayerSpecification[]> = {
  user: [
    {
      id: 'user-radius',
      type: 'fill',
      source: 'user',
      filter: IS_POLYGON,
      paint: { 'fill-color': colors.accent, 'fill-opacity': 0.08 },
    },
    {
      id: 'user-radius-outline',
      type: 'line',
      source: 'user',
      filter: IS_POLYGON,
      paint: { 'line-color': colors.accent, 'line-opacity': 0.5, 'line-width': 1.5 },
    },
    buildHaloLayer(userDot),
    buildDiscLayer(userDot),
  ],
  events: [
    buildDiscLayer(pin),
    buildIconLayer(pin),
    buildHaloLayer(cluster),
    buildDiscLayer(cluster),
    ...Array.from({ length: MAX_DIGIT_COUNT }, (_, index) => buildCountLayers(index + 1)).flat(),
  ],
  selection: [
    buildHaloLayer(selectedPin),
    buildDiscLayer(selectedPin),
    buildIconLayer(selectedPin),
  ],
};
