import { readDeviceLanguage, setDeviceLanguage } from '@/store/slices/deviceLanguage';

import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch } from './useStore';

/** Follows a change of the system language, which on Android does not restart the app. */
export function useDeviceLanguage(): void {
  const dispatch = useAppDispatch();
  useForegroundEffect(() => dispatch(setDeviceLanguage(readDeviceLanguage())));
}
