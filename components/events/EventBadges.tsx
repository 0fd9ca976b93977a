import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';
import { selectNowMs } from '@/store/slices/clock';
import { getKnownCategory } from '@/utils/eventFilters';
import { formatLiveStatus } from '@/utils/eventLabels';
import { hasEnded, scheduleEvent } from '@/utils/eventSchedule';

function StatusBadge({ event }: { event: EventSummary }): ReactElement | null {
  const translator = useTranslator();
  const nowMs = useAppSelector(selectNowMs);
  if (event.status !== 'published') return null;
  if (hasEnded(scheduleEvent(event), nowMs))
    return <Badge label={translator.t('events.status.ended')} color="other" />;
  const liveStatus = formatLiveStatus(event, nowMs, translator);
  return liveStatus ? <Badge label={liveStatus} color="success" /> : null;
}

export function EventBadges({ event }: { event: EventSummary }): ReactElement {
  const category = getKnownCategory(event);
  return (
    <View style={styles.badges}>
      <Badge label={useTranslator().t(`events.category.${category}`)} color={category} />
      <StatusBadge event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
