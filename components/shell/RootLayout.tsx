import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import poppinsBold from '@/assets/fonts/Poppins-Bold.ttf';
import poppinsRegular from '@/assets/fonts/Poppins-Regular.ttf';
import poppinsSemiBold from '@/assets/fonts/Poppins-SemiBold.ttf';
import { ScreenLayer, SheetLayerProvider } from '@/components/ui/SheetLayers';
import { fonts } from '@/constants/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { ThemeProviders } from './ThemeProviders';
import { ToastHost } from './ToastHost';

const FONT_SOURCES = {
  [fonts.regular]: poppinsRegular,
  [fonts.semiBold]: poppinsSemiBold,
  [fonts.bold]: poppinsBold,
  ...MaterialCommunityIcons.font,
};

export function RootLayout(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_SOURCES);
  const isReady = hasFonts || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProviders>
          <OverlayProvider>
            <ToastProvider>
              <SheetLayerProvider>
                <BottomSheetModalProvider>
                  <ScreenLayer>
                    {/* No screen is a native modal: on iOS, sheets and toasts would open behind it. */}
                    <Stack screenOptions={{ headerShown: false }} />
                  </ScreenLayer>
                  <BackgroundTasks />
                  <ToastHost />
                </BottomSheetModalProvider>
              </SheetLayerProvider>
            </ToastProvider>
          </OverlayProvider>
        </ThemeProviders>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
