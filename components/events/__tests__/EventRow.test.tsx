import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { buildEvent } from '@/test-utils/factories';
import { advanceTime, pressControl, renderWithEvents } from '@/test-utils/renderApp';

const TITLES = ['Jazz', 'Kino', 'Disco'];

/** React gives an element new props whenever the component that returns it renders. */
function getRenderedProps() {
  return TITLES.map((title) => [
    screen.getByText(title).props,
    screen.getByLabelText(new RegExp(`: ${title}$`)).props,
  ]);
}

async function findRerenderedTitles(action: () => Promise<void>) {
  await renderWithEvents(TITLES.map((title) => buildEvent({ title })));
  const before = getRenderedProps();
  await action();
  const after = getRenderedProps();
  return TITLES.filter((_title, row) =>
    after[row].some((props, index) => props !== before[row][index]),
  );
}

test('saving one event re-renders one row', async () => {
  expect(await findRerenderedTitles(() => pressControl('Save: Kino'))).toEqual(['Kino']);
});

test('a tick of the clock re-renders no row', async () => {
  expect(await findRerenderedTitles(() => advanceTime(MINUTE_MS))).toEqual([]);
});
