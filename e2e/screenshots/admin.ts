import type { Scenario } from '../screenshot-runner/types';
import { signInToAdmin } from '../support/admin';
import { DESKTOP_OPTIONS } from '../support/browser';

const ADMIN_PAGE = { isServerPage: true, contextOptions: DESKTOP_OPTIONS };
const EDITOR_PAGE = { ...ADMIN_PAGE, setUp: signInToAdmin };

export const scenarios: Scenario[] = [
  { ...ADMIN_PAGE, name: 'sign-in', route: '/admin/login/' },
  { ...EDITOR_PAGE, name: 'index', route: '/admin/' },
  { ...EDITOR_PAGE, name: 'event-list', route: '/admin/events/event/' },
  { ...EDITOR_PAGE, name: 'event-form', route: '/admin/events/event/add/' },
];
