import type { LocationResult } from '@/services/types/radar';

/** The user denies the permission until a test mocks another result of `getLocation`. */
export function createFakeLocation() {
  return {
    getLocation: jest
      .fn<Promise<LocationResult>, [{ canPrompt: boolean }]>()
      .mockResolvedValue({ failure: 'denied' }),
  };
}
