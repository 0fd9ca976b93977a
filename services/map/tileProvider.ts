import mapboxLogo from '@/assets/images/mapbox/logo.png';
import type { TranslationKey } from '@/utils/translation';

export interface MapCredit {
  labelKey: TranslationKey;
  url: string;
}

export interface TileProvider {
  /** URL templates of 512 px raster tiles. */
  lightUrl: string;
  darkUrl: string;
  credits: MapCredit[];
  /** The image that the provider's terms require on the map. */
  logo?: number;
}

const OPENSTREETMAP_CREDIT: MapCredit = {
  labelKey: 'radar.credit.openStreetMap',
  url: 'https://www.openstreetmap.org/copyright',
};

const MAPBOX_CREDITS: MapCredit[] = [
  { labelKey: 'radar.credit.mapbox', url: 'https://www.mapbox.com/about/maps' },
  OPENSTREETMAP_CREDIT,
  { labelKey: 'radar.credit.improve', url: 'https://apps.mapbox.com/feedback/' },
];

const MAPBOX_ATTRIBUTION = { credits: MAPBOX_CREDITS, logo: mapboxLogo };
const MAPBOX_ORIGIN = 'https://api.mapbox.com';

/** MapLibre does not resolve `mapbox://` styles, so the map uses their raster tiles. */
function buildMapboxUrl(styleId: string, token: string): string {
  const path = `/styles/v1/mapbox/${styleId}/tiles/512/{z}/{x}/{y}@2x`;
  return `${MAPBOX_ORIGIN}${path}?access_token=${encodeURIComponent(token)}`;
}

interface TileSettings {
  mapboxToken?: string;
  tileUrl?: string;
}

/** `tileUrl` takes precedence and serves both themes. Returns null if neither setting is given. */
export function getTileProvider({ mapboxToken, tileUrl }: TileSettings): TileProvider | null {
  if (tileUrl) {
    const isMapbox = tileUrl.startsWith(`${MAPBOX_ORIGIN}/`);
    const attribution = isMapbox ? MAPBOX_ATTRIBUTION : { credits: [OPENSTREETMAP_CREDIT] };
    return { lightUrl: tileUrl, darkUrl: tileUrl, ...attribution };
  }
  if (!mapboxToken) return null;
  return {
    lightUrl: buildMapboxUrl('streets-v12', mapboxToken),
    darkUrl: buildMapboxUrl('dark-v11', mapboxToken),
    ...MAPBOX_ATTRIBUTION,
  };
}
