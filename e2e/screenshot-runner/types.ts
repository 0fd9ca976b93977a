import type { BrowserContextOptions, Page } from 'playwright-core';

export const ALL_STATES = ['loaded', 'loading', 'empty', 'error', 'offline'] as const;
export type ScreenState = (typeof ALL_STATES)[number];

export interface Scenario {
  name: string;
  /** A function can look up an id with `fetchJson`. */
  route: string | (() => Promise<string>);
  /** Defaults to `['loaded']`. */
  states?: readonly ScreenState[];
  /**
   * Matches "METHOD /path" of the requests that the loading, empty and error states change.
   * Defaults to every GET except /cities and /me.
   */
  requestPattern?: RegExp;
  /** Runs first, against the real server: sign in, or save favourites. */
  setUp?: (page: Page) => Promise<void>;
  /** Runs on the opened route, with the state applied. */
  steps?: (page: Page) => Promise<void>;
  /** `route` is a page of the server, such as the admin, and is captured at its full height. */
  isServerPage?: boolean;
  /** A variant's own options take precedence. */
  contextOptions?: BrowserContextOptions;
}

/** One page load, which yields one screenshot for each of its variants. */
export interface CaptureJob {
  feature: string;
  scenario: Scenario;
  state: ScreenState;
  contextOptions: BrowserContextOptions;
  variants: string[];
}

export interface Screenshot {
  feature: string;
  label: string;
  filePath: string;
}
