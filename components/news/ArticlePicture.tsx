import type { ReactElement } from 'react';

import { Picture, type PicturePropsWithoutCover } from '@/components/ui/Picture';
import { coverGradients } from '@/constants/theme';
import { pickByChecksum } from '@/utils/checksum';

interface ArticlePictureProps extends PicturePropsWithoutCover {
  sourceName: string;
}

/** A `Picture` whose cover has one colour per `sourceName`. */
export function ArticlePicture({ sourceName, ...props }: ArticlePictureProps): ReactElement {
  const gradient = pickByChecksum(sourceName, Object.values(coverGradients));
  return <Picture {...props} coverIcon="newspaper-variant" coverGradient={gradient} />;
}
