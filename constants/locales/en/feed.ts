import type { feed as german } from '../de/feed';

export const feed: typeof german = { title: 'Feed' };
