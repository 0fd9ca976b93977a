import { account } from './de/account';
import { common } from './de/common';
import { events } from './de/events';
import { feed } from './de/feed';
import { housing } from './de/housing';
import { news } from './de/news';
import { radar } from './de/radar';
import { saved } from './de/saved';
import { search } from './de/search';
import { settings } from './de/settings';

export const de = { account, common, events, feed, housing, news, radar, saved, search, settings };
