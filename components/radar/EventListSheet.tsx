import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type ListRenderItemInfo, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import type { EventMapProps } from '@/services/types/radar';
import type { EventSummary } from '@/store/api/generated';
import type { Coordinates } from '@/utils/distance';

import { MapEventRow } from './MapEventRow';
import { MapSheet, MapSheetHeader } from './MapSheet';

/** The height of the handle and the header. */
const MINIMIZED_HEIGHT = 80;

export type SheetLayout = Pick<EventMapProps, 'controlsHeight' | 'sheetHeight'>;

interface EventListSheetProps {
  layout: SheetLayout;
  title: string;
  subtitle?: string;
  events: EventSummary[];
  position: Coordinates | null;
  hidesVenue?: boolean;
  isInitiallyExpanded?: boolean;
  /** Dragging down leaves the header visible and does not close the sheet. */
  isMinimizable?: boolean;
  headerAction?: ReactNode;
  /** Notices above the rows. */
  children?: ReactElement;
  onClose: () => void;
}

export function EventListSheet(props: EventListSheetProps): ReactElement {
  const { layout, position, isMinimizable, onClose } = props;
  const snapPoints = useMemo(
    () => [...(isMinimizable ? [MINIMIZED_HEIGHT] : []), layout.sheetHeight, '100%'],
    [isMinimizable, layout.sheetHeight],
  );
  return (
    <MapSheet
      snapPoints={snapPoints}
      index={snapPoints.length - (props.isInitiallyExpanded ? 1 : 2)}
      topInset={layout.controlsHeight}
      enableDynamicSizing={false}
      enablePanDownToClose={!isMinimizable}
      onClose={onClose}
    >
      <MapSheetHeader title={props.title} subtitle={props.subtitle} onClose={onClose}>
        {props.headerAction}
      </MapSheetHeader>
      <BottomSheetFlatList
        testID="radar-list"
        data={props.events}
        extraData={position}
        keyExtractor={(event: EventSummary) => event.id}
        renderItem={({ item }: ListRenderItemInfo<EventSummary>) => (
          <MapEventRow event={item} position={position} hidesVenue={props.hidesVenue} />
        )}
        ListHeaderComponent={props.children}
        contentContainerStyle={styles.content}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
