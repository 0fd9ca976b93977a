import { createAppStore } from '@/store/createAppStore';

import { NOW } from './factories';
import type { TestPhone } from './testPhone';

/** Creates the store from the storage of `phone` without rendering, with the clock at `NOW`. */
export function createTestStore(phone: TestPhone) {
  jest.useFakeTimers({ now: new Date(NOW) });
  return createAppStore(phone.services);
}
