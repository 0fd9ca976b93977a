import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { EventCategory } from '@/store/api/generated';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const categoryIcons: Record<EventCategory, IconName> = {
  concert: 'music',
  cinema: 'movie',
  exhibition: 'palette',
  fleamarket: 'tag',
  family: 'teddy-bear',
  nightlife: 'glass-cocktail',
  other: 'star-four-points',
};
