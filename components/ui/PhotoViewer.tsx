import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';
import type { Photo } from '@/store/api/generated';

import { CloseButton } from './CloseButton';
import { PhotoPager } from './PhotoPager';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows `photos` full screen while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.screen}>
        <StatusBar style="light" />
        <PhotoPager
          photos={photos}
          initialIndex={initialIndex}
          isScrollEnabled={!isZoomed}
          counterInset={insets.bottom}
          renderPhoto={(photo, index) => (
            <ZoomableImage
              photo={photo}
              accessibilityLabel={t('common.photoPosition', {
                position: index + 1,
                count: photos.length,
              })}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
        />
        <View style={[styles.close, { top: insets.top + spacing.sm }]}>
          <CloseButton variant="overlay" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: 'black' },
  close: { position: 'absolute', left: spacing.lg },
});
