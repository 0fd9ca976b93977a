import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';
import type { Coordinates } from '@/utils/distance';
import { openEntry } from '@/utils/navigation';
import { joinParts } from '@/utils/text';

import { EventListSheet, type SheetLayout } from './EventListSheet';
import { MapEventRow } from './MapEventRow';
import { MapSheet, MapSheetHeader } from './MapSheet';

interface SelectionSheetProps {
  layout: SheetLayout;
  events: EventSummary[];
  position: Coordinates | null;
  onClose: () => void;
}

/** The card of a tapped pin, or the list of the events that share its location. */
export function SelectionSheet(props: SelectionSheetProps): ReactElement | null {
  const { layout, events, position, onClose } = props;
  const { t } = useTranslator();
  const { openRoute } = useDeviceActions();
  const [event] = events;
  if (!event) return null;

  if (events.length > 1) {
    const isOneVenue = events.every(({ venueName }) => venueName === event.venueName);
    return (
      <EventListSheet
        key={event.id}
        {...props}
        hidesVenue={isOneVenue}
        title={isOneVenue ? event.venueName : t('radar.sharedLocation')}
        subtitle={joinParts([
          t('radar.eventCount', { count: events.length }),
          isOneVenue && event.address,
        ])}
      />
    );
  }
  return (
    <MapSheet topInset={layout.controlsHeight} onClose={onClose}>
      <BottomSheetScrollView>
        <MapSheetHeader title={event.venueName} subtitle={event.address} onClose={onClose} />
        <View style={styles.content}>
          <MapEventRow event={event} position={position} hidesVenue />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon="directions"
              label={t('events.detail.route')}
              onPress={() => openRoute(event)}
            />
            <Button
              label={t('radar.details')}
              onPress={() => openEntry({ itemType: 'event', snapshot: event })}
              style={styles.details}
            />
          </View>
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  details: { flex: 1 },
});
