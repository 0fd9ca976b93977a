import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';

import { darkTheme, lightTheme } from '@/constants/theme';
import { getDistanceMeters } from '@/utils/distance';
import { EVENT_CATEGORIES } from '@/utils/eventFilters';

import { MAP_IMAGES } from '../mapImages';
import { MAP_LAYERS } from '../mapLayers';
import { buildMapStyle } from '../mapStyle';
import { getTileProvider } from '../tileProvider';
import { createUserArea } from '../userArea';

const MAPBOX = getTileProvider({ mapboxToken: 'pk.test' });

/** Returns the images that MapLibre draws for a feature with `properties`, from left to right. */
function getDrawnImages(properties) {
  const feature = { type: 'Point', properties };
  return MAP_LAYERS.events
    .filter((layer) => layer.type === 'symbol')
    .filter((layer) => featureFilter(layer.filter, 'filter').filter({ zoom: 12 }, feature))
    .map((layer) =>
      createExpression(layer.layout['icon-image'], 'icon-image').value.evaluate(
        { zoom: 12 },
        feature,
      ),
    );
}

test.each([
  ['light tiles', MAPBOX, lightTheme],
  ['dark tiles', MAPBOX, darkTheme],
  ['no tiles', null, lightTheme],
])('the style with %s and all layers is valid without glyphs', (_name, provider, theme) => {
  const style = buildMapStyle(provider, theme);
  for (const [sourceId, layers] of Object.entries(MAP_LAYERS)) {
    style.sources[sourceId] = { type: 'geojson', data: createUserArea(null) };
    style.layers.push(...layers);
  }
  expect(style.glyphs).toBeUndefined();
  expect(validateStyleMin(style)).toEqual([]);
});

test.each([
  [2, ['digit-2']],
  [10, ['digit-1', 'digit-0']],
  [99, ['digit-9', 'digit-9']],
  [360, ['digit-3', 'digit-6', 'digit-0']],
  [1204, ['digit-1', 'digit-2', 'digit-0', 'digit-4']],
])('a cluster of %i events shows its count as bundled images', (count, images) => {
  expect(getDrawnImages({ point_count: count })).toEqual(images);
  expect(Object.keys(MAP_IMAGES)).toEqual(expect.arrayContaining(images));
});

test.each(EVENT_CATEGORIES)('a %s pin shows its bundled icon', (category) => {
  expect(getDrawnImages({ category })).toEqual([category]);
  expect(MAP_IMAGES).toHaveProperty(category);
});

test.each([
  ['streets-v12', lightTheme],
  ['dark-v11', darkTheme],
])('a token selects the Mapbox style %s', (styleId, theme) => {
  expect(buildMapStyle(MAPBOX, theme).sources.tiles.tiles).toEqual([
    `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test`,
  ]);
});

test('a tile URL replaces Mapbox and its credits', () => {
  const tileUrl = 'https://tiles.example.org/{z}/{x}/{y}.png';
  expect(getTileProvider({ mapboxToken: 'pk.test', tileUrl })).toMatchObject({
    darkUrl: tileUrl,
    credits: [{ url: 'https://www.openstreetmap.org/copyright' }],
  });
});

test('the ring around the user has a radius of 5 km', () => {
  const position = { lat: 48.137, lon: 11.575 };
  const [ring] = createUserArea(position).features[0].geometry.coordinates;
  for (const [lon, lat] of ring) {
    expect(getDistanceMeters(position, { lat, lon })).toBeCloseTo(5000, -1);
  }
});
