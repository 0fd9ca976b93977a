import type { radar as german } from '../de/radar';

export const radar: typeof german = { title: 'Radar' };
