import { LogManager, type MapProps } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef } from 'react';

interface MissingTilesOptions {
  hasProvider: boolean;
  isOffline: boolean;
  onChange: (hasMissingTiles: boolean) => void;
}

type RegionHandlers = Pick<MapProps, 'onRegionWillChange' | 'onRegionDidChange'>;

/**
 * Reports whether tiles are missing, and returns the handlers for `Map`. MapLibre has no tile
 * events, so a log message marks a failure, and a move or a reconnect without one clears it.
 */
export function useMissingTiles({
  hasProvider,
  isOffline,
  onChange,
}: MissingTilesOptions): RegionHandlers {
  const hasFailedSinceMove = useRef(false);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    LogManager.onLog(({ message }) => {
      if (!message.includes('Failed to load tile')) return false;
      hasFailedSinceMove.current = true;
      reportChange(true);
      return true;
    });
    return () => LogManager.onLog(() => false);
  }, []);

  useEffect(() => {
    if (!hasProvider || !isOffline) reportChange(!hasProvider);
  }, [hasProvider, isOffline]);

  return {
    onRegionWillChange() {
      hasFailedSinceMove.current = false;
    },
    onRegionDidChange() {
      // Offline, a tile that already failed stays blank without another log message.
      if (hasProvider && !isOffline && !hasFailedSinceMove.current) onChange(false);
    },
  };
}
