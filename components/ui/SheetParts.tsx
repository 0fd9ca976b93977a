// The library's own parts announce English labels and an "adjustable" role that has no actions.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const DECORATIVE = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} {...DECORATIVE} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

function SheetHandle(props: BottomSheetHandleProps): ReactElement {
  const indicatorStyle = { width: 40, backgroundColor: useTheme().colors.border };
  return <BottomSheetHandle {...props} {...DECORATIVE} indicatorStyle={indicatorStyle} />;
}

export const SHARED_SHEET_PROPS = {
  // An accessible container would hide its children from VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};
