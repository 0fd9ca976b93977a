import { act, screen } from '@testing-library/react-native';

import { buildArticle, buildEvent, buildListing, NOW } from '@/test-utils/factories';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  renderWithEvents,
} from '@/test-utils/renderApp';
import {
  changeEvent,
  createPhoneWithSavedEvent,
  JAZZ_EVENT,
  openSavedList,
} from '@/test-utils/savedEvents';
import { listStoredFavouriteIds, storeFavourite } from '@/test-utils/storedData';
import { createTestPhone } from '@/test-utils/testPhone';

async function broadcastCancellation(phone) {
  phone.server.events = [{ ...JAZZ_EVENT, status: 'cancelled' }];
  changeEvent(phone, { status: 'cancelled' });
  act(() => phone.services.push.emit({ type: 'eventChanged', ids: ['jazz'] }));
  await advanceTime(3100);
  await advanceTime();
}

describe('saving', () => {
  test('an event saved from its row opens offline with its description', async () => {
    const phone = await renderWithEvents([JAZZ_EVENT]);
    await pressControl('Save: Jazznacht');
    phone.server.isReachable = false;

    await relaunchApp(phone, { url: '/event/jazz' });

    expect(screen.getByText('Drei junge Bands spielen unter freiem Himmel.')).toBeOnTheScreen();
  });

  test('an event saved offline gets its description when the phone is next online', async () => {
    const phone = await renderWithEvents([JAZZ_EVENT]);
    phone.server.isReachable = false;
    await pressControl('Save: Jazznacht');

    act(() => phone.setConnected(true));
    await advanceTime();
    await advanceTime();

    expect(phone.services.storage.values.get('favourite:v1:event:jazz')).toContain(
      'Drei junge Bands',
    );
  });

  test('the 501st favourite removes the oldest and shows a warning', async () => {
    const phone = createTestPhone();
    phone.server.events = [JAZZ_EVENT];
    for (let index = 0; index < 499; index += 1)
      storeFavourite(phone, { itemType: 'news', snapshot: buildArticle() });
    storeFavourite(
      phone,
      { itemType: 'news', snapshot: buildArticle({ id: 'oldest' }) },
      '2026-01-01T00:00:00.000Z',
    );
    await renderApp(phone);

    await pressControl('Save: Jazznacht');

    expect(listStoredFavouriteIds(phone)).toHaveLength(500);
    expect(listStoredFavouriteIds(phone)).not.toContain('oldest');
    expect(
      screen.getByText('Your saved list holds 500 entries. The oldest one was removed.'),
    ).toBeOnTheScreen();
  });

  test('Undo restores a removed favourite', async () => {
    const phone = createPhoneWithSavedEvent();
    await openSavedList(phone);
    await pressControl('Remove from saved: Jazznacht');

    await pressControl('Undo');

    expect(listStoredFavouriteIds(phone)).toEqual(['jazz']);
  });
});

describe('the Saved list', () => {
  test('groups its entries, with past events last, without a connection', async () => {
    const phone = createPhoneWithSavedEvent(buildEvent({ startsAt: '2027-05-08T19:00:00+02:00' }));
    storeFavourite(phone, { itemType: 'news', snapshot: buildArticle() });
    storeFavourite(phone, { itemType: 'housing', snapshot: buildListing() });
    storeFavourite(phone, { itemType: 'event', snapshot: JAZZ_EVENT });
    phone.server.isReachable = false;

    await openSavedList(phone);

    expect(screen.getAllByRole('header').map((header) => header.props.children)).toEqual([
      'Feed',
      'Coming up',
      'Housing',
      'Articles',
      'Past',
    ]);
  });

  test('keeps a cancelled event with a badge', async () => {
    const phone = createPhoneWithSavedEvent();
    changeEvent(phone, { status: 'cancelled' });

    await openSavedList(phone);

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('marks a listing that has been let', async () => {
    const phone = createTestPhone();
    storeFavourite(phone, { itemType: 'housing', snapshot: buildListing({ id: 'flat' }) });
    phone.server.contentChanges = [
      { itemType: 'housing', itemId: 'flat', status: 'let', event: null, changedAt: NOW },
    ];

    await openSavedList(phone);

    expect(screen.getByText('Already let')).toBeOnTheScreen();
  });
});

describe('changes', () => {
  test.each([
    [{}, { status: 'cancelled' }, 'Cancelled: Jazznacht'],
    [{}, { status: 'archived' }, 'No longer available: Jazznacht'],
    [{ status: 'cancelled' }, {}, 'Back on: Jazznacht'],
    [{}, { startsAt: '2027-05-12T22:00:00+02:00' }, 'New time: Jazznacht'],
    [{}, { venueName: 'Stadthalle' }, 'New venue: Jazznacht'],
  ])('from %j to %j is announced as "%s"', async (before, after, expectedMessage) => {
    const phone = createPhoneWithSavedEvent({ ...JAZZ_EVENT, ...before });
    changeEvent(phone, after);

    await renderApp(phone);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a change is announced only once', async () => {
    const phone = createPhoneWithSavedEvent();
    changeEvent(phone, { status: 'cancelled' });
    await renderApp(phone);

    await relaunchApp(phone);

    expect(screen.queryByText('Cancelled: Jazznacht')).toBeNull();
  });

  test('after a month away the app asks for changes since its last sync', async () => {
    const phone = createPhoneWithSavedEvent();
    await renderApp(phone);

    await relaunchApp(phone, { now: '2027-06-12T12:00:00+02:00' });

    expect(
      phone.server.requests.filter((request) => request.includes('content-changes')).at(-1),
    ).toBe('GET /content-changes?sinceDate=2027-05-11');
  });

  test('a launch that cannot read the favourites does not skip their changes', async () => {
    const phone = createPhoneWithSavedEvent();
    await renderApp(phone);
    const multiGet = jest.spyOn(phone.services.storage, 'multiGet');
    multiGet.mockRejectedValue(new Error('Database is locked'));
    await relaunchApp(phone, { now: '2027-06-12T12:00:00+02:00' });
    multiGet.mockRestore();
    phone.server.requests = [];

    await relaunchApp(phone);

    expect(phone.server.requests).toContain('GET /content-changes?sinceDate=2027-05-11');
  });

  test('a saved event leaves Start when its cancellation is announced', async () => {
    const phone = createPhoneWithSavedEvent();
    phone.server.events = [JAZZ_EVENT];
    await renderApp(phone);

    await broadcastCancellation(phone);

    expect(screen.queryByText('Jazznacht')).toBeNull();
  });

  test('an open event shows its cancellation after a live message', async () => {
    const phone = await renderWithEvents([JAZZ_EVENT], { url: '/event/jazz' });

    await broadcastCancellation(phone);

    expect(screen.getByText(/cancelled/i)).toBeOnTheScreen();
  });

  test('a live message updates the saved event', async () => {
    const phone = createPhoneWithSavedEvent();
    await renderApp(phone);

    await broadcastCancellation(phone);

    expect(screen.getByText('Cancelled: Jazznacht')).toBeOnTheScreen();
  });
});
