import type { ComponentType } from 'react';

import type { Theme } from '@/constants/theme';
import type { Coordinates } from '@/utils/distance';
import type { MapPin, MapViewport } from '@/utils/mapGeometry';
import type { Translator } from '@/utils/translation';

export interface EventMapProps {
  pins: MapPin[];
  /** The pins of the open card. They share one location. */
  selectedPins: MapPin[];
  /** Drawn as a dot inside the nearby radius. */
  userPosition: Coordinates | null;
  /** The camera moves here whenever the object's identity changes. */
  viewport: MapViewport;
  /** Height of the controls that cover the top of the map. */
  controlsHeight: number;
  /** Height that a sheet covers while `selectedPins` or `userPosition` is set. */
  sheetHeight: number;
  isOffline: boolean;
  theme: Theme;
  translator: Translator;
  /** Receives the ids of a pin or of a cluster that no zoom splits, and none for the background. */
  onSelect: (eventIds: string[]) => void;
  onMissingTilesChange: (hasMissingTiles: boolean) => void;
  onOpenLink: (url: string) => void;
}

export type MapComponent = ComponentType<EventMapProps>;

export interface LocationFix {
  position: Coordinates;
  /** True if distances may be off by more than a short walk. */
  isApproximate: boolean;
}

/** After `blocked` the system shows no further prompt. `unavailable` includes a timeout. */
export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'unavailable';

export type LocationResult = LocationFix | { failure: LocationFailure };

export interface LocationService {
  /** Never rejects. Asks for the permission only if `canPrompt` is true. */
  getLocation: (options: { canPrompt: boolean }) => Promise<LocationResult>;
}
