import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CloseButton } from '@/components/ui/CloseButton';
import { SHARED_SHEET_PROPS } from '@/components/ui/SheetParts';
import { Text } from '@/components/ui/Text';
import { floatingShadow, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStylesHook } from '@/hooks/useTheme';

interface MapSheetProps extends BottomSheetProps {
  onClose: () => void;
}

/** A sheet without a backdrop, so the map stays usable. It is open while it is mounted. */
export function MapSheet(props: MapSheetProps): ReactElement {
  const styles = useStyles();
  useHardwareBack(props.onClose, useIsFocused());

  return (
    <BottomSheet
      {...SHARED_SHEET_PROPS}
      enablePanDownToClose
      backgroundStyle={styles.background}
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
      <CloseButton onPress={props.onClose} />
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
}));
