import type { Translator } from './translation';

export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between `from` and `to`. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latSine ** 2 + cosines * lonSine ** 2));
}

/** Formats as "350 m" below one kilometre and as "2.1 km" from there. */
export function formatDistance(meters: number, { formatNumber }: Translator): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? `${roundedMeters}\u00A0m`
    : `${formatNumber(meters / 1000)}\u00A0km`;
}
