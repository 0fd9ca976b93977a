import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { advanceTime, pressControl, renderWithEvents } from '@/test-utils/renderApp';

import { ScreenLayer, SheetLayer, SheetLayerProvider } from '../SheetLayers';

function createLayers(sheetNames: string[]) {
  return (
    <SheetLayerProvider>
      <ScreenLayer>
        <Text>Screen</Text>
      </ScreenLayer>
      {sheetNames.map((name) => (
        <SheetLayer key={name}>
          <Text>{name}</Text>
        </SheetLayer>
      ))}
    </SheetLayerProvider>
  );
}

function getReachableTexts() {
  return screen.getAllByText(/./).map((text) => text.props.children);
}

test('screen readers reach only the topmost sheet', () => {
  render(createLayers(['Filters', 'Date']));

  expect(getReachableTexts()).toEqual(['Date']);
});

test('screen readers reach the screen again after the last sheet has closed', () => {
  render(createLayers(['Filters']));

  screen.rerender(createLayers([]));

  expect(getReachableTexts()).toEqual(['Screen']);
});

test('a sheet closes when a link opens another screen', async () => {
  await renderWithEvents([], { url: '/settings' });
  await pressControl(/^Language/);
  const getOptions = () => screen.queryAllByRole('radio', { includeHiddenElements: true });
  expect(getOptions()).toHaveLength(3);

  act(() => router.push('/settings/privacy'));
  await advanceTime();

  expect(getOptions()).toHaveLength(0);
});
