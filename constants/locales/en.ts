import { account } from './en/account';
import { common } from './en/common';
import { events } from './en/events';
import { feed } from './en/feed';
import { housing } from './en/housing';
import { news } from './en/news';
import { radar } from './en/radar';
import { saved } from './en/saved';
import { search } from './en/search';
import { settings } from './en/settings';

export const en = { account, common, events, feed, housing, news, radar, saved, search, settings };
