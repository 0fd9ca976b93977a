import type { ReactElement } from 'react';

import { Picture, type PicturePropsWithoutCover } from '@/components/ui/Picture';
import { categoryIcons } from '@/constants/icons';
import { coverGradients } from '@/constants/theme';
import type { EventSummary } from '@/store/api/generated';
import { getKnownCategory } from '@/utils/eventFilters';

interface EventPictureProps extends PicturePropsWithoutCover {
  event: EventSummary;
}

/** A `Picture` whose cover shows the category of `event`. */
export function EventPicture({ event, ...props }: EventPictureProps): ReactElement {
  const category = getKnownCategory(event);
  return (
    <Picture
      {...props}
      coverIcon={categoryIcons[category]}
      coverGradient={coverGradients[category]}
    />
  );
}
