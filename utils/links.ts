import type { Coordinates } from './distance';

/** Returns `url` if it is a valid https address, otherwise null. */
export function getHttpsUrl(url: string | null | undefined): string | null {
  if (!url) return null;
  try {
    const { protocol, href } = new URL(url);
    return protocol === 'https:' ? href : null;
  } catch {
    return null;
  }
}

/** Resolves a host-relative `url` from an API response against `apiUrl`. */
export function resolveServerUrl(url: string, apiUrl: string): string {
  return url.startsWith('/') ? `${apiUrl}${url}` : url;
}

export interface Destination extends Coordinates {
  venueName: string;
}

/** Builds the URL that opens the maps app of `platform` with `destination`. */
export function buildRouteUrl({ lat, lon, venueName }: Destination, platform: string): string {
  if (platform !== 'android') return `https://maps.apple.com/?daddr=${lat},${lon}`;
  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(venueName.replace(/[()]/g, ''));
  return `geo:0,0?q=${lat},${lon}(${label})`;
}
