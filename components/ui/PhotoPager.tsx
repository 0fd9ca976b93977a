import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Photo } from '@/store/api/generated';

import { Badge } from './Badge';

interface PhotoPagerProps {
  photos: Photo[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  /** Extra distance of the "1 / 5" counter from the bottom edge. */
  counterInset?: number;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}

/** Pages through `photos` at the width of the window, with a position counter. */
export function PhotoPager({
  photos,
  initialIndex = 0,
  isScrollEnabled,
  counterInset = 0,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item, index }) => <View style={{ width }}>{renderPhoto(item, index)}</View>}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {photos.length > 1 && (
        <View aria-hidden style={[styles.counter, { bottom: spacing.md + counterInset }]}>
          <Badge label={`${currentIndex + 1} / ${photos.length}`} color="onImage" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', right: spacing.lg } });
