import type { housing as german } from '../de/housing';

export const housing: typeof german = { title: 'Housing' };
