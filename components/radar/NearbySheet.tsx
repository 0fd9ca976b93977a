import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { MAX_NEARBY_COUNT, NEARBY_RADIUS_METERS } from '@/constants/radar';
import { spacing } from '@/constants/theme';
import type { NearMe } from '@/hooks/useNearMe';
import { useNoEventsAdvice } from '@/hooks/useNoEventsAdvice';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocationFix } from '@/services/types/radar';
import type { EventSummary } from '@/store/api/generated';
import { selectDayLoadState } from '@/store/selectors/events';
import { selectEventFilters } from '@/store/slices/browse';
import { formatDistance } from '@/utils/distance';
import { findNearbyEvents } from '@/utils/nearbyEvents';

import { EventListSheet, type SheetLayout } from './EventListSheet';
import { IncompleteDaysNotice } from './IncompleteDaysNotice';
import { StatusMessage } from './StatusMessage';

function NothingNearby({ onShowMap }: { onShowMap: () => void }): ReactElement {
  const { t } = useTranslator();
  const { category, price } = useAppSelector(selectEventFilters);
  const advice = useNoEventsAdvice();
  const nextStep =
    category !== null || price !== null
      ? advice
      : {
          message: t('radar.nearby.emptyMessage'),
          action: { label: t('radar.nearby.showMap'), onPress: onShowMap },
        };
  return <StatusMessage {...nextStep} icon="radar" title={t('radar.nearby.emptyTitle')} />;
}

interface NearbySheetProps {
  layout: SheetLayout;
  events: EventSummary[];
  fix: LocationFix;
  nearMe: NearMe;
}

export function NearbySheet({ layout, events, fix, nearMe }: NearbySheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const isIncomplete = useAppSelector((state) => selectDayLoadState(state).error !== undefined);
  const nearbyEvents = useMemo(() => findNearbyEvents(events, fix.position), [events, fix]);
  const listedEvents = nearbyEvents.slice(0, MAX_NEARBY_COUNT);
  const isEmpty = nearbyEvents.length === 0;
  const subtitle = t(
    nearbyEvents.length > MAX_NEARBY_COUNT ? 'radar.nearby.limitedCount' : 'radar.nearby.count',
    { count: listedEvents.length, radius: formatDistance(NEARBY_RADIUS_METERS, translator) },
  );

  return (
    <EventListSheet
      layout={layout}
      title={t('radar.nearby.title')}
      subtitle={subtitle}
      events={listedEvents}
      position={fix.position}
      isMinimizable
      onClose={nearMe.turnOff}
      headerAction={
        <IconButton
          icon="crosshairs-gps"
          variant="plain"
          color="accent"
          accessibilityLabel={t('radar.nearby.updateLocation')}
          onPress={nearMe.turnOn}
        />
      }
    >
      {fix.isApproximate || isIncomplete || isEmpty ? (
        <View style={styles.notices}>
          <IncompleteDaysNotice />
          {fix.isApproximate && <Notice message={t('radar.nearby.approximate')} />}
          {isEmpty && <NothingNearby onShowMap={nearMe.turnOff} />}
        </View>
      ) : undefined}
    </EventListSheet>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.md, paddingTop: spacing.xs } });
