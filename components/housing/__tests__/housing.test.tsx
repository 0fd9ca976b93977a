import { fireEvent, screen } from '@testing-library/react-native';

import { buildListing } from '@/test-utils/factories';
import { serveListings } from '@/test-utils/fakeListings';
import { pickDate, pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

async function openHousing(listings = [buildListing()]) {
  const phone = createTestPhone();
  serveListings(phone, listings);
  await renderApp(phone, { url: '/housing' });
  return phone;
}

/** Saves a search for flats, then relaunches on Start after one flat and one room were added. */
async function relaunchWithNewListings() {
  const phone = await openHousing();
  await pressControl('Flat');
  await pressControl(/^Save this search/);
  const publishedAt = '2027-05-13T08:00:00+02:00';
  serveListings(phone, [
    buildListing(),
    buildListing({ publishedAt }),
    buildListing({ publishedAt, type: 'shared_room' }),
  ]);
  await relaunchApp(phone, { now: '2027-05-13T12:00:00+02:00' });
  return phone;
}

test('a card names type, location, rent, size and move-in date', async () => {
  await openHousing();

  expect(
    screen.getByLabelText(
      'Flat · Sendling, München · €1,140 total / month · 2 rooms · 48 m² · from 1 Jul',
    ),
  ).toBeOnTheScreen();
});

test('the header counts the results', async () => {
  await openHousing([buildListing(), buildListing()]);

  expect(screen.getByText('2 listings in Bavaria')).toBeOnTheScreen();
});

test('size, move-in date and sort order reach the server', async () => {
  const phone = await openHousing();
  await pressControl('Filters');

  fireEvent.changeText(screen.getByLabelText('Minimum size'), '40');
  await pressControl('Choose a date');
  await pickDate('2027-06-01');
  await pressControl('Price per m²');
  await pressControl('Show listings');

  expect(phone.server.requests.at(-1)).toBe(
    'GET /housing?availableBy=2027-06-01&sort=pricePerSqm&minSizeSqm=40',
  );
});

test('a rent that is not a whole number is explained and not applied', async () => {
  await openHousing();
  await pressControl('Filters');

  fireEvent.changeText(screen.getByLabelText('Maximum rent'), '12,5');

  expect(screen.getByText('Please enter a whole number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Show listings')).toBeDisabled();
});

test('a filter chip removes its filter', async () => {
  await openHousing();
  await pressControl('Temporary');

  await pressControl('Remove filter: Temporary');

  expect(screen.getByText('1 listing in Bavaria')).toBeOnTheScreen();
});

test('the detail splits the rent into base and extras', async () => {
  await openHousing();

  await pressControl(/^Flat · Sendling/);

  expect(screen.getAllByText(/^€[\d,]+$/).map((amount) => amount.props.children)).toEqual([
    '€1,140',
    '€940',
    '€200',
    '€1,140',
    '€2,820',
  ]);
});

test('without a city or a filter, the saved searches lead to the filters', async () => {
  await openHousing();
  await pressControl('Saved searches');

  await pressControl('Set filters');

  expect(screen.getByLabelText('Maximum rent')).toBeOnTheScreen();
});

test('a city alone can be saved as a search', async () => {
  await openHousing();
  await pressControl(/^Choose a city/);
  await pressControl('München');
  await pressControl('Saved searches');

  await pressControl('Save this search');

  expect(screen.getByLabelText('München · All listings')).toBeOnTheScreen();
});

test('the Housing tab carries the number of new listings of a saved search', async () => {
  await relaunchWithNewListings();

  expect(screen.getByLabelText(/^Housing/)).toHaveTextContent(/1Housing$/);
});

test('opening a saved search applies it and clears its count', async () => {
  await relaunchWithNewListings();
  await pressControl(/^Housing/);
  await pressControl('Saved searches, 1 new listing');

  await pressControl('All cities · Flat · 1 new');

  expect(screen.getByText('2 listings in Bavaria')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved searches')).toBeOnTheScreen();
});

test('an opened saved search marks only its new listings', async () => {
  await relaunchWithNewListings();
  await pressControl(/^Housing/);
  await pressControl('Saved searches, 1 new listing');

  await pressControl('All cities · Flat · 1 new');

  expect(screen.getAllByText('New')).toHaveLength(1);
});

test('a saved search opened offline keeps its count', async () => {
  const phone = await relaunchWithNewListings();
  phone.server.isReachable = false;
  await pressControl(/^Housing/);
  await pressControl('Saved searches, 1 new listing');

  await pressControl('All cities · Flat · 1 new');

  expect(screen.getByLabelText('Saved searches, 1 new listing')).toBeOnTheScreen();
});
