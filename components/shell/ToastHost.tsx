import { createToastHook } from '@gluestack-ui/toast';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { floatingShadow, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectLatestToast, type Toast } from '@/store/slices/toast';

/** Clears the tab bar and the action bar of detail screens. */
const BOTTOM_OFFSET = 88;

function ToastAnimation({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={FadeInDown.duration(180)} style={{ pointerEvents: 'box-none' }}>
      {children}
    </Animated.View>
  );
}

function ToastPresence({ children }: { children: ReactNode }): ReactNode {
  return children;
}

const useToast = createToastHook(ToastAnimation, ToastPresence);

function useBottomMargin(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The library wraps each toast in a `SafeAreaView`, which adds the inset only on iOS.
  const appliedInset = Platform.OS === 'ios' ? bottom : 0;
  return Math.max(bottom + BOTTOM_OFFSET, keyboardHeight + spacing.lg) - appliedInset;
}

function ToastView({ message, onUndo }: { message: string; onUndo?: () => void }): ReactElement {
  const styles = useStyles();
  const undoLabel = useTranslator().t('common.undo');
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const marginBottom = useBottomMargin();
  return (
    <View accessibilityRole="alert" style={[styles.toast, { width, marginBottom }]}>
      <Text variant="caption" color="background" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable accessibilityLabel={undoLabel} onPress={onUndo} style={styles.undo}>
          <Text
            variant="captionStrong"
            color="background"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {undoLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Presents each toast that is dispatched to the store, replacing the previous one. */
export function ToastHost(): null {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const toaster = useToast();
  const latestToast = useAppSelector(selectLatestToast);

  const presentToast = useEffectEvent(({ messageKey, values, undoAction }: Toast) => {
    const message = t(messageKey, values);
    const onUndo =
      undoAction &&
      (() => {
        dispatch(undoAction);
        toaster.closeAll();
      });
    AccessibilityInfo.announceForAccessibility(message);
    toaster.closeAll();
    toaster.show({
      placement: 'bottom',
      render: () => <ToastView message={message} onUndo={onUndo} />,
    });
  });

  useEffect(() => {
    if (latestToast) presentToast(latestToast);
  }, [latestToast]);

  return null;
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  undo: { alignItems: 'flex-end', justifyContent: 'center' },
}));
