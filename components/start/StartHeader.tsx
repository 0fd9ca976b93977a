import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayControl } from '@/components/events/DayControl';
import { EventFilterChips } from '@/components/events/EventFilterChips';
import { CitySheet } from '@/components/ui/CitySheet';
import { DateSheet } from '@/components/ui/DateSheet';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/constants/theme';
import { useCityFilterLabel } from '@/hooks/useCityName';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDayWindow } from '@/store/selectors/events';
import { selectCityId, setCityId, setDay } from '@/store/slices/browse';
import { selectToday } from '@/store/slices/clock';
import { formatDateSpan } from '@/utils/dateFormat';

export function StartHeader(): ReactElement {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { t } = translator;
  const cityId = useAppSelector(selectCityId);
  const city = useCityFilterLabel(cityId);
  const today = useAppSelector(selectToday);
  const { dates } = useAppSelector(selectDayWindow);
  const [openSheet, setOpenSheet] = useState<'city' | 'date' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <TabHeader
        title={city}
        subtitle={formatDateSpan(dates, translator)}
        titleAction={{
          accessibilityLabel: t('common.changeCity', { city }),
          onPress: () => setOpenSheet('city'),
        }}
      >
        <IconButton
          icon="magnify"
          accessibilityLabel={t('search.title')}
          onPress={() => router.push('/search')}
        />
        <IconButton
          icon="cog-outline"
          accessibilityLabel={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      </TabHeader>
      <View style={styles.days}>
        <DayControl style={styles.dayControl} />
        <IconButton
          icon="calendar-month-outline"
          accessibilityLabel={t('events.day.choose')}
          onPress={() => setOpenSheet('date')}
        />
      </View>
      <EventFilterChips />
      {openSheet === 'city' && (
        <CitySheet
          selectedCityId={cityId}
          onSelect={(id) => dispatch(setCityId(id))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          title={t('events.day.choose')}
          initialDate={dates[0]}
          minDate={today}
          onSelect={(date) => dispatch(setDay({ date }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  dayControl: { flex: 1 },
});
