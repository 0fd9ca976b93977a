import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { scrollDown } from '../support/scroll';

export const scenarios: Scenario[] = [
  { name: 'overview', route: '/settings' },
  { name: 'about', route: '/settings', steps: scrollDown },
  {
    name: 'language',
    route: '/settings',
    steps: (page) => page.getByRole('button', { name: /^(Sprache|Language)/ }).click(),
  },
  { name: 'privacy', route: '/settings/privacy' },
  { name: 'terms', route: '/legal/terms', states: ALL_STATES },
  { name: 'unknown-link', route: '/unknown' },
];
