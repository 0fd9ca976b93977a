import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { categoryIcons } from '@/constants/icons';
import { LOW_COST_MAX_PRICE } from '@/constants/limits';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDay } from '@/store/selectors/events';
import { selectEventFilters, setDay, updateEventFilters } from '@/store/slices/browse';
import { formatDate } from '@/utils/dateFormat';
import { EVENT_CATEGORIES, type EventFilters } from '@/utils/eventFilters';

/** The price and category chips of Start and Radar, after a removable chip for a picked date. */
export function EventFilterChips(): ReactElement {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { t, formatEuro } = translator;
  const filters = useAppSelector(selectEventFilters);
  const day = useAppSelector(selectDay);
  const dateLabel =
    typeof day === 'string' ? null : formatDate(day.date, 'weekdayShort', translator);

  function getToggleProps<Name extends keyof EventFilters>(
    name: Name,
    value: EventFilters[Name],
  ): { isSelected: boolean; onPress: () => void } {
    const isSelected = filters[name] === value;
    return {
      isSelected,
      onPress: () => dispatch(updateEventFilters({ [name]: isSelected ? null : value })),
    };
  }

  return (
    <ChipRow>
      {dateLabel !== null && (
        <Chip
          icon="close"
          label={dateLabel}
          accessibilityLabel={t('common.removeFilter', { label: dateLabel })}
          isSelected
          onPress={() => dispatch(setDay('today'))}
        />
      )}
      <Chip
        icon="gift-outline"
        label={t('events.filter.freeOnly')}
        {...getToggleProps('price', 'free')}
      />
      <Chip
        label={t('events.filter.lowCost', { price: formatEuro(LOW_COST_MAX_PRICE) })}
        {...getToggleProps('price', 'lowCost')}
      />
      <Chip label={t('events.filter.all')} {...getToggleProps('category', null)} />
      {EVENT_CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={categoryIcons[category]}
          label={t(`events.category.${category}`)}
          {...getToggleProps('category', category)}
        />
      ))}
    </ChipRow>
  );
}
