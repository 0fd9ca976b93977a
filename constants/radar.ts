export const NEARBY_RADIUS_METERS = 5000;
export const MAX_NEARBY_COUNT = 100;

export const MIN_MAP_ZOOM = 4;
/** Pins cluster up to and including this zoom, so events at one venue never cover each other. */
export const MAX_MAP_ZOOM = 17;
export const CLUSTER_RADIUS = 44;

export const PIN_RADIUS = 16;
export const SELECTED_PIN_RADIUS = 21;
export const CLUSTER_PIN_RADIUS = 19;
export const PIN_STROKE_WIDTH = 2;
export const PIN_HALO_WIDTH = 9;
export const USER_DOT_RADIUS = 7;
