import type { Coordinates } from '@/utils/distance';

import type { Point } from './camera';

// A rough sketch of Bavaria, not survey data. Paths are "lat,lon" pairs.

function parsePath(path: string): Coordinates[] {
  return path
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [lat = 0, lon = 0] = pair.split(',').map(Number);
      return { lat, lon };
    });
}

export const BORDER = parsePath(`
  50.08,8.98 50.13,9.2 50.1,9.5 50.24,9.52 50.42,9.78 50.57,10.1 50.39,10.45 50.22,10.62 50.24,10.84
  50.38,10.75 50.36,11.12 50.26,11.25 50.52,11.3 50.38,11.52 50.43,11.9 50.25,12.1 50.05,12.26
  49.92,12.55 49.75,12.4 49.43,12.66 49.32,13.0 49.12,13.2 48.95,13.45 48.77,13.84 48.48,13.76
  48.5,13.5 48.3,13.38 48.2,12.88 48.08,12.76 47.85,13.0 47.72,12.92 47.66,13.1 47.46,13.0
  47.67,12.75 47.63,12.5 47.72,12.22 47.6,12.2 47.58,11.63 47.4,11.28 47.4,10.97 47.53,10.86
  47.57,10.45 47.38,10.43 47.27,10.18 47.54,9.97 47.54,9.62 47.66,9.85 47.68,10.12 48.1,10.14
  48.38,9.98 48.52,10.3 48.68,10.28 48.7,10.48 48.95,10.44 49.2,10.13 49.54,10.08 49.48,9.92
  49.72,9.82 49.79,9.45 49.65,9.4 49.58,9.1 49.84,9.12`);

export const RIVERS = [
  // Danube
  `48.25,9.5 48.39,10.0 48.57,10.5 48.72,10.8 48.74,11.18 48.752,11.4 48.758,11.43 48.77,11.47
   48.78,11.7 48.92,11.88 49.025,12.04 49.023,12.1 49.02,12.16 48.89,12.57 48.82,12.96 48.6,13.3
   48.574,13.42 48.578,13.47 48.58,13.52 48.3,14.3`,
  // Isar
  `47.42,11.27 47.58,11.5 47.76,11.56 47.92,11.44 48.06,11.54 48.105,11.555 48.122,11.564
   48.129,11.584 48.142,11.595 48.16,11.605 48.19,11.64 48.26,11.68 48.4,11.76 48.54,12.15
   48.67,12.69 48.8,12.97`,
  // Lech
  '47.56,10.7 47.82,10.92 48.05,10.87 48.33,10.94 48.37,10.925 48.4,10.89 48.55,10.87 48.73,10.94',
  // Inn
  '47.3,11.5 47.6,12.18 47.86,12.13 48.06,12.23 48.24,12.53 48.25,13.0 48.4,13.42 48.57,13.47',
  // Main
  `50.08,11.45 50.15,11.05 49.92,10.86 50.04,10.23 49.74,10.17 49.66,10.05 49.77,9.94 49.792,9.924
   49.81,9.9 50.05,9.7 49.99,9.58 49.76,9.52 49.7,9.25 49.98,9.13 50.1,8.7`,
  // Pegnitz and Regnitz
  `49.7,11.55 49.5,11.42 49.468,11.15 49.452,11.1 49.454,11.06 49.462,11.03 49.48,10.995
   49.52,10.98 49.6,10.995 49.72,11.05 49.87,10.91 49.892,10.886 49.92,10.86`,
].map(parsePath);

export const MOTORWAYS = [
  '48.14,11.58 48.45,11.58 48.78,11.46 49.1,11.28 49.43,11.2 49.93,11.6 50.4,11.78 50.8,11.85',
  '50.05,8.7 49.95,9.2 49.75,9.95 49.78,10.5 49.56,10.98 49.43,11.2 49,12.08 48.8,13 48.57,13.4',
  '48.6,9.4 48.45,10.05 48.41,10.9 48.14,11.58 47.82,11.9 47.82,12.5 47.77,13',
  '47.56,10.65 47.98,10.15 48.45,10.1 49.2,10.23 49.8,10.03 50.4,9.7',
  '48.45,11.58 48.8,11.88 49,12.08 49.68,12.15 50.3,12',
  '47.55,9.7 47.98,10.15 48.06,10.87 48.14,11.58 48.57,12.15 48.8,13',
  '49.45,11.05 49.6,11 49.9,10.93 50.3,11',
].map(parsePath);

/** An ellipse with its semi-axes in kilometres. */
export interface Area extends Coordinates {
  eastKm: number;
  northKm: number;
}

export const FORESTS: Area[] = [
  { lat: 49.02, lon: 13.12, eastKm: 30, northKm: 22 },
  { lat: 49.95, lon: 9.4, eastKm: 17, northKm: 20 },
  { lat: 50.02, lon: 11.9, eastKm: 20, northKm: 16 },
  { lat: 50.32, lon: 10.02, eastKm: 18, northKm: 14 },
  { lat: 49.02, lon: 11.3, eastKm: 34, northKm: 13 },
  { lat: 49.55, lon: 12.25, eastKm: 14, northKm: 24 },
  { lat: 47.65, lon: 11.35, eastKm: 58, northKm: 13 },
];

export const LAKES: Area[] = [
  { lat: 47.87, lon: 12.45, eastKm: 7, northKm: 5 },
  { lat: 47.91, lon: 11.31, eastKm: 2.5, northKm: 10 },
  { lat: 48.0, lon: 11.12, eastKm: 2.5, northKm: 8 },
];

export interface Town extends Coordinates {
  name: string;
  radiusKm: number;
  /** Keeps the label clear of the pins when all of Bavaria shows. Without it, none shows there. */
  overviewLabelOffset?: Point;
}

export const TOWNS: Town[] = [
  { name: 'München', lat: 48.137, lon: 11.575, radiusKm: 11, overviewLabelOffset: { x: 0, y: 27 } },
  {
    name: 'Nürnberg',
    lat: 49.452,
    lon: 11.077,
    radiusKm: 6,
    overviewLabelOffset: { x: -30, y: 27 },
  },
  {
    name: 'Augsburg',
    lat: 48.369,
    lon: 10.898,
    radiusKm: 6,
    overviewLabelOffset: { x: -52, y: 14 },
  },
  {
    name: 'Regensburg',
    lat: 49.017,
    lon: 12.097,
    radiusKm: 5,
    overviewLabelOffset: { x: 18, y: -38 },
  },
  { name: 'Ingolstadt', lat: 48.764, lon: 11.425, radiusKm: 5 },
  { name: 'Würzburg', lat: 49.793, lon: 9.934, radiusKm: 5, overviewLabelOffset: { x: 0, y: 27 } },
  { name: 'Erlangen', lat: 49.597, lon: 11.005, radiusKm: 4 },
  { name: 'Fürth', lat: 49.477, lon: 10.989, radiusKm: 3 },
  { name: 'Bamberg', lat: 49.893, lon: 10.89, radiusKm: 4 },
  { name: 'Passau', lat: 48.573, lon: 13.456, radiusKm: 4 },
];
