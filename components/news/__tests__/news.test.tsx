import { screen } from '@testing-library/react-native';

import { buildArticle } from '@/test-utils/factories';
import { pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

async function openNews(article = buildArticle(), nextPageUrl = null) {
  const phone = createTestPhone();
  const olderPage = { results: [buildArticle({ title: 'Älterer Artikel' })], nextPageUrl: null };
  phone.server.on('GET /news', ({ query }) =>
    query.has('cursor') ? olderPage : { results: [article], nextPageUrl },
  );
  phone.server.on('GET /news/:id', () => article);
  await renderApp(phone, { url: '/news' });
  return phone;
}

test('a row names source, age and city', async () => {
  await openNews();

  expect(screen.getByText('Stadtbote · 40 min ago · München')).toBeOnTheScreen();
});

test('an article without a city is labelled as state-wide', async () => {
  await openNews(buildArticle({ cityId: null }));

  expect(screen.getByText('Stadtbote · 40 min ago · Bavaria')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await openNews(buildArticle(), '/news?cursor=2');

  expect(await screen.findByText('Älterer Artikel')).toBeOnTheScreen();
});

test('a city chip loads the news of that city', async () => {
  const phone = await openNews();

  await pressControl('Nürnberg');

  expect(phone.server.requests.at(-1)).toBe('GET /news?cityId=nuernberg');
});

test('the article view opens its source', async () => {
  const phone = await openNews();
  await pressControl(/^Nachtlinien/);

  await pressControl('Read the full article');

  expect(phone.services.openUrl).toHaveBeenCalledWith('https://example.org/nachtlinien');
});

test('the last loaded list shows after an offline relaunch', async () => {
  const phone = await openNews();
  phone.server.isReachable = false;

  await relaunchApp(phone, { url: '/news' });

  expect(screen.getByText('Nachtlinien fahren öfter')).toBeOnTheScreen();
});
