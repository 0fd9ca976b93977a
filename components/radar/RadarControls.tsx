import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DayControl } from '@/components/events/DayControl';
import { EventFilterChips } from '@/components/events/EventFilterChips';
import { CitySheet } from '@/components/ui/CitySheet';
import { Notice } from '@/components/ui/Notice';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { floatingShadow, radius, spacing } from '@/constants/theme';
import { useCityFilterLabel } from '@/hooks/useCityName';
import type { NearMe } from '@/hooks/useNearMe';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectStaleDataCause } from '@/store/selectors/cachedQueries';
import { selectCityId, setCityId } from '@/store/slices/browse';

import { MapButton } from './MapButton';

interface RadarControlsProps {
  nearMe: NearMe;
  hasMissingTiles: boolean;
  /** Called when the user picks a city or toggles Near me. */
  onAreaChange: () => void;
  onHeightChange: (height: number) => void;
}

export function RadarControls(props: RadarControlsProps): ReactElement {
  const { nearMe, hasMissingTiles, onAreaChange, onHeightChange } = props;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const hasBanner = useAppSelector(selectStaleDataCause) !== null;
  const cityId = useAppSelector((state) => (nearMe.fix ? null : selectCityId(state)));
  const cityName = useCityFilterLabel(cityId);
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);

  function selectCity(selectedCityId: string | null): void {
    onAreaChange();
    nearMe.turnOff();
    dispatch(setCityId(selectedCityId));
  }

  function toggleNearMe(): void {
    onAreaChange();
    if (nearMe.isOn) nearMe.turnOff();
    else nearMe.turnOn();
  }

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={styles.controls}
    >
      <View style={[{ paddingTop: insets.top }, hasBanner && styles.bannerBackground]}>
        <StaleDataBanner />
      </View>
      <View style={styles.buttons}>
        <MapButton
          label={cityName}
          accessibilityLabel={t('common.changeCity', { city: cityName })}
          hasChevron
          onPress={() => setIsCitySheetOpen(true)}
        />
        <MapButton
          label={t('radar.nearMe')}
          icon="crosshairs-gps"
          accessibilityLabel={t('radar.nearMe')}
          accessibilityRole="switch"
          aria-checked={nearMe.isOn}
          isActive={nearMe.isOn}
          isBusy={nearMe.isLocating}
          onPress={toggleNearMe}
        />
      </View>
      <DayControl style={styles.dayControl} />
      <EventFilterChips />
      {hasMissingTiles && (
        <View style={styles.notice}>
          <Notice icon="map-outline" message={t('radar.missingTiles')} />
        </View>
      )}
      {isCitySheetOpen && (
        <CitySheet
          selectedCityId={cityId}
          onSelect={selectCity}
          onClose={() => setIsCitySheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: { pointerEvents: 'box-none' },
  bannerBackground: { backgroundColor: colors.background },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  dayControl: {
    borderWidth: 1,
    borderColor: colors.border,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  notice: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
}));
