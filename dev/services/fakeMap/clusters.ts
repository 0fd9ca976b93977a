import Supercluster from 'supercluster';

import { CLUSTER_RADIUS, MAX_MAP_ZOOM } from '@/constants/radar';
import type { Coordinates } from '@/utils/distance';
import { createPointFeature, type MapPin } from '@/utils/mapGeometry';

export interface PinGroup {
  key: string;
  position: Coordinates;
  pins: MapPin[];
  /** The zoom at which the group splits, or null if it never does. */
  expansionZoom: number | null;
}

export function buildClusterIndex(pins: MapPin[]): Supercluster<MapPin> {
  const index = new Supercluster<MapPin>({ radius: CLUSTER_RADIUS, maxZoom: MAX_MAP_ZOOM });
  return index.load(pins.map((pin) => createPointFeature(pin, pin)));
}

export function getPinGroups(index: Supercluster<MapPin>, zoom: number): PinGroup[] {
  return index.getClusters([-180, -85, 180, 85], zoom).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lon };
    if (!('cluster_id' in properties)) {
      return { key: properties.eventId, position, pins: [properties], expansionZoom: null };
    }
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      key: `cluster-${properties.cluster_id}`,
      position,
      pins: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
      expansionZoom: expansionZoom > MAX_MAP_ZOOM ? null : expansionZoom,
    };
  });
}
