import type { ComponentProps, ReactElement } from 'react';

import { Picture } from '@/components/ui/Picture';
import { coverGradients } from '@/constants/theme';
import { pickByChecksum } from '@/utils/checksum';

interface ArticlePictureProps extends Omit<
  ComponentProps<typeof Picture>,
  'coverIcon' | 'coverGradient'
> {
  sourceName: string;
}

/** A `Picture` whose cover has one colour per `sourceName`. */
export function ArticlePicture({ sourceName, ...props }: ArticlePictureProps): ReactElement {
  const gradient = pickByChecksum(sourceName, Object.values(coverGradients));
  return <Picture {...props} coverIcon="newspaper-variant" coverGradient={gradient} />;
}
