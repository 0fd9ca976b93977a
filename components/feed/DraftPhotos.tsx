import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_PHOTO_COUNT } from '@/constants/memberLimits';
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import type { Composer } from '@/hooks/useComposer';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { DraftPhoto } from '@/utils/drafts';

import { DraftPhotoTile } from './DraftPhotoTile';

export function DraftPhotos({ composer }: { composer: Composer }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const { draft, isAddingPhotos, isPublishing, uploadProgress } = composer;
  const isFull = draft.photos.length >= MAX_PHOTO_COUNT;

  function getProgress(photo: DraftPhoto): number | null {
    if (!isPublishing) return null;
    return photo.photoId === null ? (uploadProgress[photo.key] ?? 0) : 1;
  }

  return (
    <View>
      <View accessible style={styles.heading}>
        <Text variant="captionStrong">{t('feed.photos.title')}</Text>
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {`${draft.photos.length} / ${MAX_PHOTO_COUNT}`}
        </Text>
      </View>
      <View style={styles.grid}>
        {draft.photos.map((photo, index) => (
          <View key={photo.key} style={styles.cell}>
            <DraftPhotoTile
              photo={photo}
              position={index + 1}
              progress={getProgress(photo)}
              onRemove={() => composer.removePhoto(photo)}
            />
          </View>
        ))}
        {!isFull && (
          <View style={[styles.cell, styles.addCell]}>
            <Touchable
              accessibilityLabel={t('feed.photos.add')}
              aria-busy={isAddingPhotos}
              disabled={isAddingPhotos || isPublishing}
              onPress={composer.addPhotos}
              style={styles.addButton}
            >
              {isAddingPhotos ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                <Icon name="image-plus" size={28} color="accent" />
              )}
              <Text
                variant="captionStrong"
                color="accent"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.addLabel}
              >
                {t('feed.photos.add')}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      {isFull && (
        <Text variant="caption" color="secondaryText">
          {t('feed.photos.limit', { count: MAX_PHOTO_COUNT })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '50%', height: 124, padding: spacing.xs },
  addCell: { flexGrow: 1 },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.accentSurface,
  },
  addLabel: { textAlign: 'center' },
}));
