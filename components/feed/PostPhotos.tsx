import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';
import type { Photo } from '@/store/api/generated';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 3;

/** Shows `photos` one below the other; a tap opens the full-screen viewer. */
export function PostPhotos({ photos }: { photos: Photo[] }): ReactElement {
  const { t } = useTranslator();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const count = photos.length;
  return (
    <>
      {photos.map(({ id, url, thumbnailUrl, width, height }, index) => {
        const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
        return (
          <Touchable
            key={id}
            accessibilityLabel={t('common.photoPosition', { position: index + 1, count })}
            onPress={() => setOpenIndex(index)}
          >
            <Picture
              url={url}
              previewUrl={thumbnailUrl}
              coverIcon="image-outline"
              style={[styles.photo, { aspectRatio }]}
            />
          </Touchable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.card } });
