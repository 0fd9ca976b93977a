import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/radar';
import type { Coordinates } from '@/utils/distance';
import type { MapPadding, MapViewport } from '@/utils/mapGeometry';

export const TILE_SIZE = 512;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the screen's top left corner in the Web Mercator unit square. */
export interface Camera extends Point {
  zoom: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function toMercator({ lat, lon }: Coordinates): Point {
  const y = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y: 0.5 - y };
}

export function toScreen(position: Coordinates, camera: Camera): Point {
  const { x, y } = toMercator(position);
  const worldSize = getWorldSize(camera.zoom);
  return { x: (x - camera.x) * worldSize, y: (y - camera.y) * worldSize };
}

/** Returns the camera that shows the Mercator point `target` at the screen point `anchor`. */
function anchorCamera(target: Point, anchor: Point, requestedZoom: number): Camera {
  const zoom = Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, requestedZoom));
  const worldSize = getWorldSize(zoom);
  return { x: target.x - anchor.x / worldSize, y: target.y - anchor.y / worldSize, zoom };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return anchorCamera(camera, offset, camera.zoom);
}

export function zoomCamera(camera: Camera, zoomChange: number, anchor: Point): Camera {
  const target = panCamera(camera, { x: -anchor.x, y: -anchor.y });
  return anchorCamera(target, anchor, camera.zoom + zoomChange);
}

export function fitCamera(viewport: MapViewport, size: Size, padding: MapPadding): Camera {
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const anchor = { x: padding.left + width / 2, y: padding.top + height / 2 };
  if ('center' in viewport) return anchorCamera(toMercator(viewport.center), anchor, viewport.zoom);

  const [west, south, east, north] = viewport.bounds;
  const start = toMercator({ lat: north, lon: west });
  const end = toMercator({ lat: south, lon: east });
  const worldSize = Math.min(width / (end.x - start.x), height / (end.y - start.y));
  const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return anchorCamera(center, anchor, Math.log2(worldSize / TILE_SIZE));
}
