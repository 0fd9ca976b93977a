import type { Coordinates } from '@/utils/distance';
import { offsetPosition } from '@/utils/mapGeometry';

import { type Camera, TILE_SIZE, toScreen } from './camera';
import {
  type Area,
  BORDER,
  FORESTS,
  LAKES,
  MOTORWAYS,
  RIVERS,
  type Town,
  TOWNS,
} from './geography';

const PALETTES = {
  light: {
    outside: '#DFE3EA',
    land: '#F2F3F0',
    border: '#B9C3D6',
    town: '#E9EBEF',
    park: '#D2E8CB',
    water: '#B4D6F6',
    road: '#FFFFFF',
  },
  dark: {
    outside: '#0B0D15',
    land: '#141723',
    border: '#3A425C',
    town: '#11131D',
    park: '#1A2E2A',
    water: '#1D3557',
    road: '#252A3D',
  },
};

type Palette = typeof PALETTES.light;

const MIN_STREET_ZOOM = 9;
const MIN_SIDE_STREET_ZOOM = 11;
const RADIAL_ROAD_COUNT = 9;
const PARK_COUNT = 12;

/** Returns a repeatable value between -1 and 1. */
function getNoise(seed: number): number {
  return Math.sin(seed * 127.1);
}

function getPolarPosition(center: Coordinates, angle: number, distanceKm: number): Coordinates {
  const meters = distanceKm * 1000;
  return offsetPosition(center, meters * Math.cos(angle), meters * Math.sin(angle));
}

function createSequence<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Returns path data that rounds each corner of `positions`. */
function buildCurve(positions: Coordinates[], tile: Camera, isClosed = false): string {
  const corners = isClosed ? [...positions, ...positions.slice(0, 1)] : positions;
  const points = corners.map((position) => toScreen(position, tile));
  const commands = points.map((point, index) => {
    const next = points[index + 1] ?? (isClosed ? points[1] : undefined) ?? point;
    const corner = `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
    const middle = `${((point.x + next.x) / 2).toFixed(1)} ${((point.y + next.y) / 2).toFixed(1)}`;
    return index === 0 ? `M${isClosed ? middle : corner}` : `Q${corner} ${middle}`;
  });
  return commands.join('');
}

function buildOutline({ eastKm, northKm, ...center }: Area, tile: Camera, roughness = 0.2): string {
  const positions = createSequence(10, (index) => {
    const angle = (index * Math.PI) / 5;
    const scale = 1000 * (1 + roughness * getNoise(index * index + center.lat + eastKm));
    return offsetPosition(
      center,
      eastKm * scale * Math.cos(angle),
      northKm * scale * Math.sin(angle),
    );
  });
  return buildCurve(positions, tile, true);
}

function buildRing(town: Town, scale: number, tile: Camera): string {
  const radiusKm = town.radiusKm * scale;
  return buildOutline({ ...town, eastKm: radiusKm, northKm: radiusKm }, tile, 0.08);
}

function drawFills(paths: string[], color: string): string {
  return paths.map((path) => `<path d="${path}" fill="${color}"/>`).join('');
}

function drawLines(paths: string[], color: string, width: number): string {
  return `<path d="${paths.join('')}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function buildSideStreets(town: Town, tile: Camera): string[] {
  const spacingMeters = tile.zoom > MIN_SIDE_STREET_ZOOM + 1 ? 300 : 600;
  const extentMeters = town.radiusKm * 1000;
  const streetCount = Math.round((2 * extentMeters) / spacingMeters);
  return createSequence(streetCount, (index) => {
    const offset = index * spacingMeters - extentMeters;
    const halfLength = Math.sqrt(extentMeters ** 2 - offset ** 2);
    const points = createSequence(9, (step) => {
      const along = halfLength * (step / 4 - 1);
      const bend = 320 * Math.sin(along / 1700 + offset / 2900) + 110 * getNoise(offset * step);
      return { along, across: offset + bend };
    });
    return [
      points.map(({ along, across }) => offsetPosition(town, along, across + along * 0.2)),
      points.map(({ along, across }) => offsetPosition(town, across - along * 0.2, along)),
    ].map((positions) => buildCurve(positions, tile));
  }).flat();
}

function drawStreets(town: Town, tile: Camera, palette: Palette, roadWidth: number): string {
  const parks = createSequence(PARK_COUNT, (index) => {
    const distanceKm = town.radiusKm * (0.15 + (0.7 * index) / PARK_COUNT);
    const sizeKm = town.radiusKm * (0.05 + 0.015 * getNoise(index));
    const center = getPolarPosition(town, 1 + index * 2.4, distanceKm);
    const northKm = sizeKm * (1.2 + 0.5 * Math.cos(index * 2));
    return buildOutline({ ...center, eastKm: sizeKm, northKm }, tile);
  });
  const radialRoads = createSequence(RADIAL_ROAD_COUNT, (index) => {
    const positions = [0.07, 0.25, 0.5, 0.9, 1.5].map((scale) => {
      const angle = (2 * Math.PI * index) / RADIAL_ROAD_COUNT + 0.14 * getNoise(index + scale);
      return getPolarPosition(town, angle, town.radiusKm * scale);
    });
    return buildCurve(positions, tile);
  });
  const rings = [0.075, 0.36, 0.95].map((scale) => buildRing(town, scale, tile));
  const sideStreets = tile.zoom < MIN_SIDE_STREET_ZOOM ? [] : buildSideStreets(town, tile);
  return [
    drawLines(sideStreets, palette.road, roadWidth / 3.5),
    drawFills(parks, palette.park),
    drawLines(radialRoads, palette.road, roadWidth * 0.8),
    drawLines(rings, palette.road, roadWidth * 1.2),
  ].join('');
}

function isNearTile(town: Town, tile: Camera): boolean {
  const center = toScreen(town, tile);
  const reach = toScreen(getPolarPosition(town, 0, town.radiusKm * 1.5), tile).x - center.x;
  return [center.x, center.y].every((value) => value > -reach && value < TILE_SIZE + reach);
}

/** Draws the tile whose top left corner and zoom are those of `tile`. */
export function drawTileSvg(tile: Camera, isDark: boolean): string {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const roadWidth = Math.max(2, (tile.zoom - 8) * 1.5);
  const hasStreets = tile.zoom >= MIN_STREET_ZOOM;
  const towns = TOWNS.filter((town) => isNearTile(town, tile));
  const border = buildCurve(BORDER, tile, true);
  const buildOutlines = (areas: Area[]): string[] => areas.map((area) => buildOutline(area, tile));
  const buildCurves = (lines: Coordinates[][]): string[] =>
    lines.map((line) => buildCurve(line, tile));

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">`,
    `<rect width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${palette.outside}"/>`,
    drawFills([border], palette.land),
    `<clipPath id="land"><path d="${border}"/></clipPath><g clip-path="url(#land)">`,
    drawFills(buildOutlines(FORESTS), palette.park),
    drawFills(
      towns.map((town) => buildRing(town, 1.15, tile)),
      palette.town,
    ),
    ...(hasStreets
      ? towns.map((town) => drawStreets(town, tile, palette, roadWidth))
      : [drawLines(buildCurves(MOTORWAYS), palette.road, roadWidth)]),
    drawFills(buildOutlines(LAKES), palette.water),
    drawLines(buildCurves(RIVERS), palette.water, hasStreets ? roadWidth * 2 : roadWidth),
    '</g>',
    drawLines([border], palette.border, 1.5),
    '</svg>',
  ].join('');
}
