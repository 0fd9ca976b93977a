import type { news as german } from '../de/news';

export const news: typeof german = {
  title: 'News',
  fromBavaria: 'From all over Bavaria',
  fromCity: 'From %{city} and all of Bavaria',
  emptyTitle: 'No articles yet',
  emptyMessage: 'As soon as there is news, you will find it here.',
  readMore: 'Read the full article',
  source: 'Source: %{host}',
  moreNews: 'More news',
};
