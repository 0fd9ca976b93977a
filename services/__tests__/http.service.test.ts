import { fetchBuffered } from '../http.service';

const URL = 'https://ringsum.test/posts';

test.each([
  [400, '{"message":"Ungültig"}'],
  [204, ''],
])('returns the status %i with its body', async (status, body) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body || null, { status }));

  const response = await fetchBuffered(new Request(URL));

  expect([response.status, await response.clone().text()]).toEqual([status, body]);
});
