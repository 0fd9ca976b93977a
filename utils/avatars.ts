import type { ColorName } from '@/constants/theme';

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
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'accent';
}
