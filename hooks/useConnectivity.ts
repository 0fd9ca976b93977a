import { useEffect, useRef } from 'react';

import { SECOND_MS } from '@/constants/time';
import { baseApi } from '@/store/api/baseApi';
import { contentApi } from '@/store/api/contentApi';
import { selectIsOffline, setDeviceConnected } from '@/store/slices/connectivity';

import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

const OFFLINE_POLLING_INTERVAL_MS = 15 * SECOND_MS;

/** Tracks the connection, polls the server while offline, and reloads visible data afterwards. */
export function useConnectivity(): void {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const wasOffline = useRef(isOffline);
  const { refetch: refetchCities } = contentApi.endpoints.listCities.useQuerySubscription(
    undefined,
    {
      pollingInterval: isOffline ? OFFLINE_POLLING_INTERVAL_MS : 0,
    },
  );

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        dispatch(setDeviceConnected(isConnected));
        if (isConnected) void refetchCities();
      }),
    [dispatch, network, refetchCities],
  );

  useEffect(() => {
    if (wasOffline.current && !isOffline) dispatch(baseApi.internalActions.onOnline());
    wasOffline.current = isOffline;
  }, [dispatch, isOffline]);
}
