import type { ComponentProps, ReactElement } from 'react';

import { Picture } from '@/components/ui/Picture';
import { categoryIcons } from '@/constants/icons';
import { coverGradients } from '@/constants/theme';
import type { EventSummary } from '@/store/api/generated';
import { getKnownCategory } from '@/utils/eventFilters';

interface EventPictureProps extends Omit<
  ComponentProps<typeof Picture>,
  'coverIcon' | 'coverGradient'
> {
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
