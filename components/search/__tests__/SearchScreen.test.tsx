import { act, screen } from '@testing-library/react-native';

import { buildArticle, buildEvent } from '@/test-utils/factories';
import { createErrorResponse, stallRequest } from '@/test-utils/fakeServer';
import { advanceTime, pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';
import { buildSearchResults, typeQuery } from '@/test-utils/search';
import { createTestPhone } from '@/test-utils/testPhone';

const JAZZ = buildEvent({ id: 'jazz', title: 'Jazznacht' });

async function openSearch(results = { events: [JAZZ] }, phone = createTestPhone()) {
  phone.server.on('GET /search', () => buildSearchResults(results));
  await renderApp(phone);
  await pressControl('Search');
  return phone;
}

function getSearchParameters(phone) {
  return phone.server.requests
    .filter((request) => request.startsWith('GET /search'))
    .map((request) => Object.fromEntries(new URLSearchParams(request.split('?')[1])));
}

test('groups the results into Events and Topics', async () => {
  await openSearch({ events: [JAZZ], topics: [buildArticle({ title: 'Jazzclub öffnet' })] });
  await typeQuery('jazz');
  expect(screen.getByTestId('search-results')).toHaveTextContent(
    /Events.*Jazznacht.*Topics.*Jazzclub öffnet/,
  );
});

test('shortens many events above the topics until they are expanded', async () => {
  const events = Array.from({ length: 8 }, () => buildEvent({ title: 'Jazznacht' }));
  await openSearch({ events, topics: [buildArticle()] });
  await typeQuery('jazz');
  expect(screen.getAllByText('Jazznacht')).toHaveLength(4);
  await pressControl('Show all 8 events');
  expect(screen.getAllByText('Jazznacht')).toHaveLength(8);
});

test('names the corrected query', async () => {
  await openSearch({ events: [JAZZ], correctedQuery: 'flohmarkt' });
  await typeQuery('flohmakrt');
  expect(screen.getByText('Results for “flohmarkt” instead of “flohmakrt”')).toBeOnTheScreen();
});

test.each(['j', ' j ', '🎷'])('asks for more than "%s" and sends no request', async (text) => {
  const phone = await openSearch();
  await typeQuery(text);
  expect(screen.getByText('Type at least 2 characters.')).toBeOnTheScreen();
  expect(getSearchParameters(phone)).toEqual([]);
});

test('limits the input to 80 characters', async () => {
  await openSearch();
  expect(screen.getByLabelText('Search term')).toHaveProp('maxLength', 80);
});

test('sends one request for a word typed without a pause', async () => {
  const phone = await openSearch();
  await typeQuery('ja', 100);
  await typeQuery('jaz', 100);
  await typeQuery('jazz & soul ');
  expect(getSearchParameters(phone)).toEqual([{ query: 'jazz & soul' }]);
});

test('a late reply does not replace a newer one', async () => {
  const phone = await openSearch();
  phone.server.on('GET /search', async ({ query }) => {
    if (query.get('query') === 'kino') await new Promise((resolve) => setTimeout(resolve, 3000));
    return buildSearchResults({ events: [buildEvent({ title: `${query.get('query')} event` })] });
  });
  await typeQuery('kino');
  await typeQuery('jazz');
  await advanceTime(3000);
  expect(screen.getByText('jazz event')).toBeOnTheScreen();
  expect(screen.queryByText('kino event')).toBeNull();
});

test.each([
  [['City', 'Nürnberg'], { cityId: 'nuernberg' }],
  [['Category', 'Cinema'], { category: 'cinema' }],
  [['Dates', 'Tomorrow'], { dateFrom: '2027-05-13', dateTo: '2027-05-13' }],
  [['Dates', 'Weekend (Fri–Sun)'], { dateFrom: '2027-05-14', dateTo: '2027-05-16' }],
  [['Dates', 'Next 7 days'], { dateFrom: '2027-05-12', dateTo: '2027-05-18' }],
  [
    ['Dates', 'Choose dates', '2027-05-20', 'Apply', '2027-05-23', 'Apply'],
    { dateFrom: '2027-05-20', dateTo: '2027-05-23' },
  ],
  [['Category', 'Cinema', 'Remove filter: Cinema'], {}],
])('the controls %j send the filter %j', async (labels, parameters) => {
  const phone = await openSearch();
  for (const label of labels) await pressControl(label);
  await typeQuery('jazz');
  expect(getSearchParameters(phone)).toEqual([{ query: 'jazz', ...parameters }]);
});

test('starts in the selected city and offers all cities without a match', async () => {
  const phone = createTestPhone();
  phone.services.storage.values.set('settings:v1', JSON.stringify({ defaultCityId: 'muenchen' }));
  await openSearch({ events: [] }, phone);
  await typeQuery('zzqx');
  await pressControl('Search all cities');
  expect(getSearchParameters(phone)).toEqual([
    { query: 'zzqx', cityId: 'muenchen' },
    { query: 'zzqx' },
  ]);
});

test('shows a skeleton while the request is pending', async () => {
  const phone = await openSearch();
  phone.server.on('GET /search', stallRequest);
  await typeQuery('jazz');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows the results on Retry after a server error', async () => {
  const phone = await openSearch();
  phone.server.on('GET /search', () => createErrorResponse(500, 'server_error'));
  await typeQuery('jazz');
  phone.server.on('GET /search', () => buildSearchResults({ events: [JAZZ] }));
  await pressControl('Retry');
  expect(screen.getByText('Jazznacht')).toBeOnTheScreen();
});

describe('offline', () => {
  async function searchOffline(query: string) {
    const phone = createTestPhone();
    phone.server.events = [
      buildEvent({ title: 'Stadtführung', category: 'other' }),
      buildEvent({ title: 'Nachtführung', startsAt: '2027-05-15T21:00:00+02:00' }),
      buildEvent({ title: 'Frühführung', startsAt: '2027-05-12T08:00:00+02:00' }),
      buildEvent({ title: 'Lesung' }),
    ];
    await openSearch({ events: [JAZZ] }, phone);
    phone.server.isReachable = false;
    await typeQuery(query);
    await advanceTime();
    return phone;
  }

  function getTitles() {
    return screen.getAllByText(/^(\w+|Früh)(führung|sung)$/).map((text) => text.props.children);
  }

  test('searches the titles of the loaded days and says so', async () => {
    await searchOffline('fuehrung');
    expect(getTitles()).toEqual(['Stadtführung', 'Nachtführung']);
    expect(screen.getByText(/only the titles of the days already loaded/)).toBeOnTheScreen();
  });

  test.each([
    ['Dates', 'Today'],
    ['Category', 'Other'],
  ])('applies the filter %s', async (chipLabel, optionLabel) => {
    await searchOffline('fuehrung');
    await pressControl(chipLabel);
    await pressControl(optionLabel);
    expect(getTitles()).toEqual(['Stadtführung']);
  });

  test('asks the server again after a reconnect', async () => {
    const phone = await searchOffline('jazz');
    act(() => phone.setConnected(true));
    await advanceTime();
    await advanceTime();
    expect(screen.getByText('Jazznacht')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  function getRecentLabels() {
    return screen.queryAllByLabelText(/from recent searches$/).map((button) => {
      return /“(.*)”/.exec(button.props.accessibilityLabel)[1];
    });
  }

  async function searchAndReturn(query: string) {
    await typeQuery(query);
    await pressControl('Back');
    await pressControl('Search');
  }

  test('keep the query of an opened result across a relaunch, without its prefixes', async () => {
    const phone = await openSearch();
    await typeQuery('ja');
    await typeQuery('jazz');
    await pressControl(/^Jazznacht/);
    await relaunchApp(phone, { url: '/search' });
    expect(getRecentLabels()).toEqual(['jazz']);
  });

  test('hold the latest six, each once', async () => {
    await openSearch();
    for (const query of ['aa', 'bb', 'cc', 'dd', 'ee', 'ff', 'gg', 'DD']) {
      await searchAndReturn(query);
    }
    expect(getRecentLabels()).toEqual(['DD', 'gg', 'ff', 'ee', 'cc', 'bb']);
  });

  test('leave out a query without results', async () => {
    await openSearch({ events: [] });
    await searchAndReturn('zzqx');
    expect(getRecentLabels()).toEqual([]);
  });

  test('run again on a tap', async () => {
    await openSearch();
    await searchAndReturn('jazz');
    await pressControl('Search for “jazz”');
    expect(screen.getByText('Jazznacht')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openSearch();
    await searchAndReturn('jazz');
    await pressControl('Remove “jazz” from recent searches');
    expect(getRecentLabels()).toEqual([]);
  });

  test('survive an invalid stored record', async () => {
    const phone = createTestPhone();
    phone.services.storage.values.set('recentSearches:v1', '{"queries":["jazz",7,"kino"]}');
    await renderApp(phone, { url: '/search' });
    expect(getRecentLabels()).toEqual(['jazz', 'kino']);
  });
});
