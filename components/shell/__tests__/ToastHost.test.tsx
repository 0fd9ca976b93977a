import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildEvent } from '@/test-utils/factories';
import { pressControl, renderWithEvents } from '@/test-utils/renderApp';

test.each([
  ['ios', 0, 88],
  ['android', 0, 136],
  ['android', 300, 316],
])('on %s with a %i pt keyboard, a toast has a margin of %i pt', async (os, height, margin) => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: 48, left: 0 });
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select({ isVisible: height > 0, height }));
  await renderWithEvents([buildEvent({ id: 'jazz' })], { url: '/event/jazz' });
  await pressControl(/^Save: /);
  jest.replaceProperty(Platform, 'OS', os);

  await pressControl(/^Remove /);

  const toast = screen.root.find(
    (node) => node.type === 'View' && node.props.accessibilityRole === 'alert',
  );
  expect(toast).toHaveStyle({ marginBottom: margin });
});
