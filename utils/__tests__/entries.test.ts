import { resolveShareUrl } from '../entries';

test.each([
  ['https://ringsum.test/share/events/a-1', '/event/a-1'],
  ['https://ringsum.test/share/events/a-1.ics', '/event/a-1'],
  ['https://ringsum.test/share/news/b-2?utm_source=chat', '/article/b-2'],
  ['/share/housing/c-3', '/listing/c-3'],
  ['ringsum://magic-link?token=abc', 'ringsum://magic-link?token=abc'],
])('the link %s opens %s', (url, expectedRoute) => {
  expect(resolveShareUrl(url)).toBe(expectedRoute);
});
