import type { account as german } from '../de/account';

export const account: typeof german = { title: 'Profile' };
