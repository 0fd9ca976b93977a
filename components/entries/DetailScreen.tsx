import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderRow } from '@/components/ui/HeaderRow';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { Entry } from '@/utils/entries';
import { goBack } from '@/utils/navigation';

import { SaveButton } from './SaveButton';

export const HERO_HEIGHT = 300;
const SOLID_HEADER_SCROLL_OFFSET = HERO_HEIGHT / 2;

interface DetailScreenProps {
  entry: Entry;
  title: string;
  /** The text in front of the shared link. */
  shareSummary: string;
  /** Says that the entry is cancelled or no longer available; null otherwise. */
  withdrawal: string | null;
  /** A full-width picture of at least `HERO_HEIGHT`. */
  hero: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of an entry's detail: hero, floating Back, Share and Save, content and footer. */
export function DetailScreen({
  entry,
  title,
  shareSummary,
  withdrawal,
  hero,
  footer,
  children,
}: DetailScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { shareEntry } = useDeviceActions();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const variant = isHeaderSolid ? 'outlined' : 'overlay';

  return (
    <View style={styles.screen}>
      {isFocused && !isHeaderSolid && <StatusBar style="light" />}
      <View style={[styles.header, isHeaderSolid && styles.solidHeader]}>
        <View style={[{ height: insets.top }, !isHeaderSolid && styles.statusBarScrim]} />
        <HeaderRow>
          <IconButton
            icon="chevron-left"
            variant={variant}
            accessibilityLabel={t('common.back')}
            onPress={goBack}
          />
          <View style={styles.title}>
            {isHeaderSolid && (
              <Text
                variant="strong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {title}
              </Text>
            )}
          </View>
          <IconButton
            icon="share-variant"
            variant={variant}
            accessibilityLabel={t('common.share')}
            onPress={() => shareEntry(entry, shareSummary)}
          />
          <SaveButton entry={entry} title={title} variant={variant} />
        </HeaderRow>
      </View>
      <ScrollView
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > SOLID_HEADER_SCROLL_OFFSET)
        }
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        {hero}
        <StaleDataBanner />
        <View style={styles.content}>
          {withdrawal !== null && <Notice color="danger" icon="cancel" message={withdrawal} />}
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidHeader: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'auto',
  },
  statusBarScrim: { backgroundColor: colors.scrim, opacity: 0.5 },
  title: { flex: 1, pointerEvents: 'none' },
  content: { gap: spacing.md, padding: spacing.lg },
}));
