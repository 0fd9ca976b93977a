import { act, screen } from '@testing-library/react-native';

import { buildEvent } from '@/test-utils/factories';
import { getPinLabels } from '@/test-utils/radar';
import { advanceTime, renderWithEvents } from '@/test-utils/renderApp';
import type { TestPhone } from '@/test-utils/testPhone';

const jazz = buildEvent({ id: 'jazz', title: 'Jazznacht' });

function broadcastChange(phone: TestPhone, ids: string[] | null) {
  act(() => phone.services.push.emit({ type: 'eventChanged', ids }));
}

async function renderAndCancelEvent(url = '/') {
  const phone = await renderWithEvents([jazz], { url });
  phone.server.events = [{ ...jazz, status: 'cancelled' }];
  phone.server.requests = [];
  return phone;
}

async function advancePastMaxDelay() {
  await advanceTime(20_000);
  await advanceTime();
}

test.each([[['jazz']], [null]])(
  'a cancelled event that is not saved leaves Start after a message with the ids %j',
  async (ids) => {
    const phone = await renderAndCancelEvent();
    broadcastChange(phone, ids);
    await advancePastMaxDelay();
    expect(screen.queryByText('Jazznacht')).toBeNull();
  },
);

test('a cancelled event that is not saved leaves Radar', async () => {
  const phone = await renderAndCancelEvent('/radar');
  expect(getPinLabels()).toEqual(['Jazznacht · Isarbühne']);
  broadcastChange(phone, ['jazz']);
  await advancePastMaxDelay();
  expect(getPinLabels()).toEqual([]);
});

test('a burst of messages reloads only the day that lists a changed event, once', async () => {
  const phone = await renderAndCancelEvent();
  for (const id of ['jazz', 'jazz', 'unlisted']) broadcastChange(phone, [id]);
  await advancePastMaxDelay();
  expect(phone.server.requests).toEqual(['GET /events?date=2027-05-12']);
});

test('the reload waits for a random part of 20 seconds, which later messages do not extend', async () => {
  const phone = await renderAndCancelEvent();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  broadcastChange(phone, ['jazz']);
  await advanceTime(9_900);
  expect(phone.server.requests).toEqual([]);

  broadcastChange(phone, ['jazz']);
  await advanceTime(200);
  expect(phone.server.requests).toEqual(['GET /events?date=2027-05-12']);
});
