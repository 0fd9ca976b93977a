import type { news as german } from '../de/news';

export const news: typeof german = { title: 'News' };
