import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SheetBackground, SheetHandle } from '@/components/ui/SheetParts';
import { Text } from '@/components/ui/Text';
import { floatingShadow, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

interface MapSheetProps extends BottomSheetProps {
  onClose: () => void;
}

/** A sheet without a backdrop, so the map stays usable. It is open while it is mounted. */
export function MapSheet(props: MapSheetProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(props.onClose);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <BottomSheet
      enablePanDownToClose
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      {...props}
    />
  );
}

interface MapSheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Icon buttons in front of the close button. */
  children?: ReactNode;
}

export function MapSheetHeader(props: MapSheetHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslator();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
  return (
    <View style={styles.header}>
      <View accessible accessibilityLiveRegion="polite" style={styles.titles}>
        <Text {...textProps} variant="heading" accessibilityRole="header">
          {props.title}
        </Text>
        {props.subtitle !== undefined && (
          <Text {...textProps} variant="caption" color="secondaryText">
            {props.subtitle}
          </Text>
        )}
      </View>
      {props.children}
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel={t('common.close')}
        onPress={props.onClose}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  handle: { width: 40, backgroundColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
}));
