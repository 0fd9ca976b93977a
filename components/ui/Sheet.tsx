import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStylesHook } from '@/hooks/useTheme';

import { CloseButton } from './CloseButton';
import { SheetLayer } from './SheetLayers';
import { SHARED_SHEET_PROPS, SheetBackdrop } from './SheetParts';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      // Unmounting alone leaves a sheet on screen whose opening animation has not ended.
      modal?.dismiss();
    };
  }, []);

  // The modal also reports the end of its exit animation, when another sheet may already be open.
  function handleDismiss(): void {
    if (isMounted.current) onClose();
  }

  useHardwareBack(onClose);

  // A link or a reminder can open another screen, which the sheet would cover.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <BottomSheetModal
      {...SHARED_SHEET_PROPS}
      ref={modalRef}
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.xl}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text variant="heading" accessibilityRole="header" style={styles.title}>
              {title}
            </Text>
            <CloseButton onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: { backgroundColor: colors.card, borderRadius: radius.sheet },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
}));
