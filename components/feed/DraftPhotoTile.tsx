import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { DraftPhoto } from '@/utils/drafts';

interface DraftPhotoTileProps {
  photo: DraftPhoto;
  /** One-based. */
  position: number;
  /** The uploaded fraction while publishing, otherwise null. */
  progress: number | null;
  onRemove: () => void;
}

export function DraftPhotoTile(props: DraftPhotoTileProps): ReactElement {
  const { photo, position, progress, onRemove } = props;
  const styles = useStyles();
  const { t } = useTranslator();
  const { photos } = useServices();
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <Picture
      url={photo.thumbnailUrl ?? photos.getUri(photo.key)}
      coverIcon="image-outline"
      style={styles.tile}
    >
      {progress === null ? (
        <Touchable
          accessibilityLabel={t('feed.photos.remove', { position })}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeBadge}>
            <Icon name="close" size={18} color="onImage" />
          </View>
        </Touchable>
      ) : (
        <View
          accessible
          accessibilityRole="progressbar"
          accessibilityLabel={t('feed.photos.uploading', { position })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[StyleSheet.absoluteFill, styles.progress]}
        >
          {photo.photoId === null ? (
            <>
              <Text variant="strong" color="onImage">{`${percent} %`}</Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${percent}%` }]} />
              </View>
            </>
          ) : (
            <Icon name="check-circle" size={32} color="onImage" />
          )}
        </View>
      )}
    </Picture>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { flex: 1, borderRadius: radius.thumbnail },
  removeTarget: { alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center' },
  removeBadge: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.scrim },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.scrim,
  },
  track: { width: '60%', borderRadius: radius.pill, backgroundColor: `${colors.onImage}55` },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.onImage },
}));
