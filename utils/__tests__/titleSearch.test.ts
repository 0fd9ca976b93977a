import { buildEvent } from '@/test-utils/factories';

import { searchTitles } from '../titleSearch';

test.each([
  ['nuernberg', 'Nürnberg spielt'],
  ['nurnberg', 'Nürnberg spielt'],
  ['Nürnberg', 'Nuernberg spielt'],
  ['strasse', 'Fest auf der Straße'],
  ['markt', 'Flohmarkt'],
  ['fuehrung', 'Stadtführung'],
  ['openair', 'Open-Air-Kino'],
  ['erlebnis', 'Kinoerlebnis'],
  ['fluss jazz', 'Jazznacht am Fluss'],
])('"%s" finds "%s"', (query, title) => {
  expect(searchTitles([buildEvent({ title })], query)).toMatchObject([{ title }]);
});

test.each(['zzqx', '!!', 'jazz kino', '.*'])('"%s" finds nothing', (query) => {
  expect(searchTitles([buildEvent({ title: 'Jazznacht!!' })], query)).toEqual([]);
});

test('returns only the first event of a series', () => {
  const events = ['first', 'second'].map((id) => buildEvent({ id, seriesId: 'jazz' }));
  expect(searchTitles(events, 'jazz')).toMatchObject([{ id: 'first' }]);
});
