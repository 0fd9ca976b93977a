import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { HERO_HEIGHT } from '@/components/entries/DetailScreen';
import { PhotoPager } from '@/components/ui/PhotoPager';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslator } from '@/hooks/useTranslator';
import type { HousingListing } from '@/store/api/generated';

import { ListingPicture } from './ListingPicture';

export function ListingGallery({ listing }: { listing: HousingListing }): ReactElement {
  const { photos, type } = listing;
  const { t } = useTranslator();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length === 0)
    return <ListingPicture type={type} url={null} coverIconSize={72} style={styles.picture} />;
  return (
    <>
      <PhotoPager
        photos={photos}
        renderPhoto={(photo, index) => (
          <Touchable
            accessibilityLabel={t('common.photoPosition', {
              position: index + 1,
              count: photos.length,
            })}
            onPress={() => setViewedIndex(index)}
          >
            <ListingPicture
              type={type}
              url={photo.url}
              previewUrl={photo.thumbnailUrl}
              coverIconSize={72}
              style={styles.picture}
            />
          </Touchable>
        )}
      />
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ picture: { height: HERO_HEIGHT } });
