import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/useTheme';

import { StaleDataBanner } from './StaleDataBanner';

/** The page background below the status bar, with the stale data banner on top. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <StaleDataBanner />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
