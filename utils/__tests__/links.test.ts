import { buildRouteUrl, getHttpsUrl } from '../links';

test.each(['http://example.org', 'javascript:alert(1)', 'example.org', 'https://', '', null])(
  '%j is not a link',
  (url) => {
    expect(getHttpsUrl(url)).toBeNull();
  },
);

test('an https address is a link', () => {
  expect(getHttpsUrl('https://example.org/tickets?id=1')).toBe('https://example.org/tickets?id=1');
});

test('parentheses in a venue name do not end the label of an Android route', () => {
  expect(buildRouteUrl({ lat: 48.1, lon: 11.5, venueName: 'Halle (Süd)' }, 'android')).toBe(
    'geo:0,0?q=48.1,11.5(Halle%20S%C3%BCd)',
  );
});
