import cinema from '@/assets/images/map/cinema.png';
import concert from '@/assets/images/map/concert.png';
import digit0 from '@/assets/images/map/digit-0.png';
import digit1 from '@/assets/images/map/digit-1.png';
import digit2 from '@/assets/images/map/digit-2.png';
import digit3 from '@/assets/images/map/digit-3.png';
import digit4 from '@/assets/images/map/digit-4.png';
import digit5 from '@/assets/images/map/digit-5.png';
import digit6 from '@/assets/images/map/digit-6.png';
import digit7 from '@/assets/images/map/digit-7.png';
import digit8 from '@/assets/images/map/digit-8.png';
import digit9 from '@/assets/images/map/digit-9.png';
import exhibition from '@/assets/images/map/exhibition.png';
import family from '@/assets/images/map/family.png';
import fleamarket from '@/assets/images/map/fleamarket.png';
import nightlife from '@/assets/images/map/nightlife.png';
import other from '@/assets/images/map/other.png';
import type { EventCategory } from '@/store/api/generated';

const categoryImages: Record<EventCategory, number> = {
  cinema,
  concert,
  exhibition,
  family,
  fleamarket,
  nightlife,
  other,
};
const digitImages = [
  digit0,
  digit1,
  digit2,
  digit3,
  digit4,
  digit5,
  digit6,
  digit7,
  digit8,
  digit9,
];

/** The images that the layers name, written by scripts/generate-map-icons.ts. */
export const MAP_IMAGES: Record<string, number> = {
  ...categoryImages,
  ...Object.fromEntries(digitImages.map((image, digit) => [`digit-${digit}`, image])),
};
