import { buildEvent } from '@/test-utils/factories';
import { pressControl, renderApp } from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

test('a reminder that launches the app opens its event above the tabs', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEvent({ id: 'jazz' })];
  jest.spyOn(phone.services.reminders, 'onOpen').mockImplementation((listener) => {
    listener('jazz');
    return () => {};
  });

  const app = await renderApp(phone);
  const launchPath = app.getPathname();
  await pressControl('Back');

  expect([launchPath, app.getPathname()]).toEqual(['/event/jazz', '/']);
});
