import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SheetIdsState = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetIdsContext = createContext<SheetIdsState>([[], () => {}]);

/** Tracks the open sheets, so that screen readers reach only the topmost layer. */
export function SheetLayerProvider({ children }: PropsWithChildren): ReactElement {
  return <SheetIdsContext value={useState<string[]>([])}>{children}</SheetIdsContext>;
}

/** `accessibilityViewIsModal` would also hide toasts, and Android does not support it. */
function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  return (
    <View
      // Without it, a change of `isCovered` would move the children to another native parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {children}
    </View>
  );
}

/** Holds the screens, below all sheets. */
export function ScreenLayer({ children }: PropsWithChildren): ReactElement {
  const [sheetIds] = use(SheetIdsContext);
  return <Layer isCovered={sheetIds.length > 0}>{children}</Layer>;
}

/** Holds one sheet, and covers the screens and earlier sheets while it is mounted. */
export function SheetLayer({ children }: PropsWithChildren): ReactElement {
  const id = useId();
  const [sheetIds, setSheetIds] = use(SheetIdsContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setSheetIds]);
  return <Layer isCovered={sheetIds.slice(0, -1).includes(id)}>{children}</Layer>;
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
