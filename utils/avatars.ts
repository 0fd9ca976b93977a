import type { ColorName } from '@/constants/theme';

import { pickByChecksum } from './checksum';

const AVATAR_COLORS: ColorName[] = [
  'concert',
  'exhibition',
  'fleamarket',
  'family',
  'nightlife',
  'cinema',
  'accent',
];

/** Returns the first letters of the first two words, or the first two of a single word. */
export function getInitials(displayName: string): string {
  const [first = [], second] = (displayName.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => [
    ...word,
  ]);
  const letters = second ? [first[0], second[0]] : first.slice(0, 2);
  return letters.join('').toUpperCase() || '?';
}

export function getAvatarColor(userId: string): ColorName {
  return pickByChecksum(userId, AVATAR_COLORS) ?? 'accent';
}
