import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { EmptyStateAction } from '@/components/ui/EmptyState';
import { floatingShadow, radius, spacing } from '@/constants/theme';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useLoadErrorLabels } from '@/hooks/useLoadErrorLabels';
import type { NearMe, NearMeFailure } from '@/hooks/useNearMe';
import { useNoEventsAdvice } from '@/hooks/useNoEventsAdvice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDayLoadState } from '@/store/selectors/events';
import { refreshDayLists } from '@/store/thunks/events';

import { IncompleteDaysNotice } from './IncompleteDaysNotice';
import { MapButton } from './MapButton';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

function StatusCard(props: StatusMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.cardContent}>
        <StatusMessage {...props} />
      </ScrollView>
    </View>
  );
}

interface LocationFailureCardProps {
  failure: NearMeFailure;
  nearMe: NearMe;
}

function LocationFailureCard({ failure, nearMe }: LocationFailureCardProps): ReactElement {
  const { t } = useTranslator();
  const deviceActions = useDeviceActions();
  const retry = { label: t('common.retry'), onPress: nearMe.turnOn };
  const openSystemSettings = {
    label: t('radar.openSettings'),
    onPress() {
      nearMe.turnOff();
      deviceActions.openSystemSettings();
    },
  };
  const actions: Record<NearMeFailure, EmptyStateAction> = {
    denied: openSystemSettings,
    blocked: openSystemSettings,
    servicesOff: retry,
    unavailable: retry,
    disabled: { label: t('radar.openSettings'), onPress: () => router.push('/settings') },
  };
  return (
    <StatusCard
      icon="map-marker-off-outline"
      color="warning"
      title={t(`radar.failure.${failure}.title`)}
      message={t(`radar.failure.${failure}.message`)}
      action={actions[failure]}
      onClose={nearMe.turnOff}
    />
  );
}

interface RadarStatusProps {
  nearMe: NearMe;
  eventCount: number;
  onOpenList: () => void;
}

/** The bottom of the map while no sheet is open: a problem and its next step, or the list button. */
export function RadarStatus({ nearMe, eventCount, onOpenList }: RadarStatusProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { isLoading, error } = useAppSelector(selectDayLoadState, shallowEqual);
  const advice = useNoEventsAdvice();
  const errorLabels = useLoadErrorLabels(error);

  function renderStatus(): ReactElement {
    if (nearMe.failure) return <LocationFailureCard failure={nearMe.failure} nearMe={nearMe} />;
    if (eventCount > 0) {
      const label = t('radar.showList', { count: eventCount });
      return (
        <>
          <IncompleteDaysNotice />
          <MapButton
            icon="format-list-bulleted"
            label={label}
            accessibilityLabel={label}
            onPress={onOpenList}
          />
        </>
      );
    }
    if (isLoading) {
      return (
        <MapButton
          label={t('radar.loading')}
          accessibilityLabel={t('common.loading')}
          accessibilityRole="progressbar"
          isBusy
          disabled
        />
      );
    }
    if (!error) return <StatusCard icon="calendar-blank-outline" {...advice} />;
    return (
      <StatusCard
        {...errorLabels}
        action={{ label: t('common.retry'), onPress: () => void dispatch(refreshDayLists()) }}
      />
    );
  }

  return <View style={styles.area}>{renderStatus()}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    alignSelf: 'stretch',
    flexShrink: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  cardContent: { padding: spacing.lg },
}));
