import type { Feature, FeatureCollection, Point } from 'geojson';

import { NEARBY_RADIUS_METERS } from '@/constants/radar';
import { spacing } from '@/constants/theme';
import type { City, EventCategory, EventSummary } from '@/store/api/generated';

import type { Coordinates } from './distance';
import { getKnownCategory } from './eventFilters';
import { joinParts } from './text';

export interface MapPin extends Coordinates {
  eventId: string;
  category: EventCategory;
  label: string;
}

export type PinProperties = Pick<MapPin, 'eventId' | 'category'>;
export type MapBounds = [west: number, south: number, east: number, north: number];
export type MapViewport = { center: Coordinates; zoom: number } | { bounds: MapBounds };
export type MapPadding = Record<'top' | 'right' | 'bottom' | 'left', number>;

const BAVARIA_BOUNDS: MapBounds = [8.97, 47.27, 13.84, 50.57];
const METERS_PER_LATITUDE_DEGREE = 111_195;

export function createPin(event: EventSummary): MapPin {
  const { id, lat, lon, title, venueName } = event;
  const label = joinParts([title, venueName]);
  return { eventId: id, lat, lon, category: getKnownCategory(event), label };
}

export function toLonLat({ lat, lon }: Coordinates): [lon: number, lat: number] {
  return [lon, lat];
}

export function createPointFeature<Properties>(
  position: Coordinates,
  properties: Properties,
): Feature<Point, Properties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLonLat(position) },
    properties,
  };
}

export function createPinCollection(pins: MapPin[]): FeatureCollection<Point, PinProperties> {
  const features = pins.map((pin) =>
    createPointFeature(pin, { eventId: pin.eventId, category: pin.category }),
  );
  return { type: 'FeatureCollection', features };
}

/** Moves `origin` on a flat approximation, which is exact enough for drawing at city scale. */
export function offsetPosition(
  origin: Coordinates,
  eastMeters: number,
  northMeters: number,
): Coordinates {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lon: origin.lon + eastMeters / metersPerLongitudeDegree,
  };
}

/** Returns the nearby radius around `position`, or else `city`, or else all of Bavaria. */
export function getViewport(position: Coordinates | null, city: City | undefined): MapViewport {
  if (position) {
    const southWest = offsetPosition(position, -NEARBY_RADIUS_METERS, -NEARBY_RADIUS_METERS);
    const northEast = offsetPosition(position, NEARBY_RADIUS_METERS, NEARBY_RADIUS_METERS);
    return { bounds: [...toLonLat(southWest), ...toLonLat(northEast)] };
  }
  return city ? { center: city, zoom: city.defaultZoom } : { bounds: BAVARIA_BOUNDS };
}

/** Returns the camera padding that keeps its target between the controls and an open sheet. */
export function getCameraPadding(controlsHeight: number, sheetHeight: number): MapPadding {
  return {
    top: controlsHeight + spacing.sm,
    right: spacing.lg,
    bottom: sheetHeight + spacing.sm,
    left: spacing.lg,
  };
}
