import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { radius, spacing } from '@/constants/theme';
import type { Photo } from '@/store/api/generated';

const GRID_ASPECT_RATIO = 5 / 3;
const MIN_SINGLE_ASPECT_RATIO = 1;

/** Splits `photos` into columns that read from left to right, then downwards. */
function arrangeInColumns(photos: Photo[]): Photo[][] {
  if (photos.length === 1) return [photos];
  if (photos.length === 3) return [photos.slice(0, 1), photos.slice(1)];
  return [0, 1].map((column) => photos.filter((_photo, index) => index % 2 === column));
}

export function PhotoMosaic({ photos }: { photos: Photo[] }): ReactElement | null {
  const [first] = photos;
  if (!first) return null;
  const isSingle = photos.length === 1;
  const aspectRatio = isSingle
    ? Math.min(Math.max(first.width / first.height, MIN_SINGLE_ASPECT_RATIO), GRID_ASPECT_RATIO)
    : GRID_ASPECT_RATIO;
  return (
    <View style={[styles.mosaic, { aspectRatio }]}>
      {arrangeInColumns(photos).map((columnPhotos, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {columnPhotos.map((photo, rowIndex) => (
            <Picture
              key={rowIndex}
              url={photo.thumbnailUrl}
              coverIcon="image-outline"
              style={styles.photo}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  photo: { flex: 1, borderRadius: radius.thumbnail },
});
