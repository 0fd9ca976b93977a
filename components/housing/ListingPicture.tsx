import type { ReactElement } from 'react';

import { Picture, type PicturePropsWithoutCover } from '@/components/ui/Picture';
import { coverGradients } from '@/constants/theme';
import type { HousingType } from '@/store/api/generated';

const COVERS = {
  flat: { coverIcon: 'home-city', coverGradient: coverGradients.exhibition },
  shared_room: { coverIcon: 'bed', coverGradient: coverGradients.concert },
  temporary: { coverIcon: 'bag-suitcase', coverGradient: coverGradients.fleamarket },
} as const;

interface ListingPictureProps extends PicturePropsWithoutCover {
  type: HousingType;
}

/** A `Picture` whose cover shows the listing's `type`. */
export function ListingPicture({ type, ...props }: ListingPictureProps): ReactElement {
  return <Picture {...props} {...COVERS[type]} />;
}
