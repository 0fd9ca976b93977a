import { type ReactElement, useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { CitySheet } from '@/components/ui/CitySheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { categoryIcons, type IconName } from '@/constants/icons';
import { useCityName } from '@/hooks/useCityName';
import { useTranslator } from '@/hooks/useTranslator';
import { formatDateSpan, formatDate } from '@/utils/dateFormat';
import { EVENT_CATEGORIES } from '@/utils/eventFilters';
import type { DatePreset, DateRange, SearchFilters } from '@/utils/searchFilters';
import type { Translator } from '@/utils/translation';

import { DateRangeSheet } from './DateRangeSheet';

type FilterName = keyof SearchFilters;

function formatDates(dates: DatePreset | DateRange, translator: Translator): string {
  if (typeof dates === 'string') return translator.t(`search.datePreset.${dates}`);
  return dates.dateFrom === dates.dateTo
    ? formatDate(dates.dateFrom, 'weekdayShort', translator)
    : formatDateSpan([dates.dateFrom, dates.dateTo], translator);
}

interface SearchFilterChipsProps {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

/** A chip opens its sheet while its filter is unset, and removes the filter once it is set. */
export function SearchFilterChips({ filters, onChange }: SearchFilterChipsProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const cityName = useCityName(filters.cityId) ?? filters.cityId;
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);

  function closeSheet(): void {
    setOpenFilter(null);
  }

  function renderChip(name: FilterName, icon: IconName, valueLabel: string | null): ReactElement {
    if (valueLabel === null) {
      return (
        <Chip icon={icon} label={t(`search.filter.${name}`)} onPress={() => setOpenFilter(name)} />
      );
    }
    return (
      <Chip
        icon="close"
        label={valueLabel}
        accessibilityLabel={t('common.removeFilter', { label: valueLabel })}
        isSelected
        onPress={() => onChange({ [name]: null })}
      />
    );
  }

  const { dates, category } = filters;
  return (
    <>
      <ChipRow>
        {renderChip('cityId', 'map-marker-outline', cityName)}
        {renderChip('dates', 'calendar-range', dates && formatDates(dates, translator))}
        {renderChip('category', 'shape-outline', category && t(`events.category.${category}`))}
      </ChipRow>
      {openFilter === 'cityId' && (
        <CitySheet
          selectedCityId={filters.cityId}
          onSelect={(cityId) => onChange({ cityId })}
          onClose={closeSheet}
        />
      )}
      <DateRangeSheet
        isOpen={openFilter === 'dates'}
        onSelect={(selectedDates) => onChange({ dates: selectedDates })}
        onClose={closeSheet}
      />
      {openFilter === 'category' && (
        <OptionSheet
          title={t('search.filter.category')}
          options={EVENT_CATEGORIES.map((value) => ({
            value,
            label: t(`events.category.${value}`),
            icon: categoryIcons[value],
          }))}
          selectedValue={category ?? undefined}
          onSelect={(value) => onChange({ category: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
