import { AccessibilityInfo } from 'react-native';

import { fillField } from '@/test-utils/members';
import { pressControl, renderWithEvents } from '@/test-utils/renderApp';

test('a field error is announced to screen readers', async () => {
  await renderWithEvents([], { url: '/housing' });
  await pressControl('Filters');

  await fillField('Maximum rent', '12,50');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Please enter a whole number.',
  );
});
