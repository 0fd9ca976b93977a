import { useRef, useState } from 'react';

import type { LocationFailure, LocationFix } from '@/services/types/radar';
import { selectSettings } from '@/store/slices/settings';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** `disabled` is the location switch in the app's own settings. */
export type NearMeFailure = LocationFailure | 'disabled';

interface NearMeState {
  isLocating: boolean;
  fix: LocationFix | null;
  failure: NearMeFailure | null;
}

export interface NearMe extends NearMeState {
  isOn: boolean;
  /** Turns Near me on, or updates the position. */
  turnOn: () => void;
  turnOff: () => void;
}

const OFF: NearMeState = { isLocating: false, fix: null, failure: null };

/** Holds the position in component state, so neither the store nor its persistence sees it. */
export function useNearMe(): NearMe {
  const { location } = useServices();
  const isEnabled = useAppSelector((state) => selectSettings(state).locationEnabled);
  const [state, setState] = useState(OFF);
  const latestRequestId = useRef(0);
  const isOn = state.isLocating || state.fix !== null;

  if (isEnabled ? state.failure === 'disabled' : isOn) setState(OFF);

  async function updateLocation(canPrompt: boolean): Promise<void> {
    const requestId = ++latestRequestId.current;
    setState(({ fix }) => ({ ...OFF, fix, isLocating: true }));
    const result = await location.getLocation({ canPrompt });
    if (requestId !== latestRequestId.current) return;
    setState((current) => {
      if (!current.isLocating) return current;
      return 'failure' in result ? { ...OFF, failure: result.failure } : { ...OFF, fix: result };
    });
  }

  useForegroundEffect(() => {
    if (state.fix && !state.isLocating) void updateLocation(false);
  });

  return {
    ...state,
    isOn,
    turnOn() {
      if (isEnabled) void updateLocation(true);
      else setState({ ...OFF, failure: 'disabled' });
    },
    turnOff: () => setState(OFF),
  };
}
