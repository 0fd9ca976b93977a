import type { FeatureCollection } from 'geojson';

import { NEARBY_RADIUS_METERS } from '@/constants/radar';
import type { Coordinates } from '@/utils/distance';
import { createPointFeature, offsetPosition, toLonLat } from '@/utils/mapGeometry';

const RING_SEGMENT_COUNT = 96;

/** Returns the point of `position` and the nearby radius around it, or no features for null. */
export function createUserArea(position: Coordinates | null): FeatureCollection {
  if (!position) return { type: 'FeatureCollection', features: [] };
  const ring = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % RING_SEGMENT_COUNT)) / RING_SEGMENT_COUNT;
    const eastMeters = NEARBY_RADIUS_METERS * Math.cos(angle);
    return toLonLat(offsetPosition(position, eastMeters, NEARBY_RADIUS_METERS * Math.sin(angle)));
  });
  return {
    type: 'FeatureCollection',
    features: [
      { type: 'Feature', geometry: { type: 'Polygon', coordinates: [ring] }, properties: {} },
      createPointFeature(position, {}),
    ],
  };
}
