import { useEffect } from 'react';

import { SECOND_MS } from '@/constants/time';
import { contentApi } from '@/store/api/contentApi';
import { FETCH_ONCE } from '@/store/api/requestOptions';
import { selectIsOffline, setDeviceConnected } from '@/store/slices/connectivity';
import { refetchSubscribedQueries } from '@/store/thunks/refetch';

import { useReconnectEffect } from './useReconnectEffect';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

const OFFLINE_POLLING_INTERVAL_MS = 5 * SECOND_MS;
const { listCities } = contentApi.endpoints;

/** Tracks the connection, polls the server while offline, and reloads visible data afterwards. */
export function useConnectivity(): void {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  listCities.useQuerySubscription(undefined, {
    pollingInterval: isOffline ? OFFLINE_POLLING_INTERVAL_MS : 0,
  });

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        dispatch(setDeviceConnected(isConnected));
        if (isConnected) void dispatch(listCities.initiate(undefined, FETCH_ONCE));
      }),
    [dispatch, network],
  );

  useReconnectEffect(() => dispatch(refetchSubscribedQueries()));
}
