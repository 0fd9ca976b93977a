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

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

export function SheetHandle(props: BottomSheetHandleProps): ReactElement {
  return <BottomSheetHandle {...props} {...DECORATIVE} />;
}
