import type { ComponentProps, ReactElement } from 'react';

import { Picture } from '@/components/ui/Picture';
import { coverGradients } from '@/constants/theme';

export function ListingPicture(
  props: Omit<ComponentProps<typeof Picture>, 'coverIcon'>,
): ReactElement {
  return <Picture {...props} coverIcon="home-city" coverGradient={coverGradients.exhibition} />;
}
