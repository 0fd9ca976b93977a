import { createAppStore } from '@/store/createAppStore';
import { createTestPhone } from '@/test-utils/testPhone';

import { signOut } from '../session';

test('signing out deletes a shared data export', async () => {
  jest.useFakeTimers();
  const { services } = createTestPhone();
  const store = await createAppStore(services);

  store.dispatch(signOut());

  expect(services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
