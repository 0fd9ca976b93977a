import { type ReactElement, useState } from 'react';

import { DateSheet } from '@/components/ui/DateSheet';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import type { IconName } from '@/constants/icons';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectToday } from '@/store/slices/clock';
import type { BerlinDate } from '@/utils/berlinTime';
import { DATE_PRESETS, type DatePreset, type DateRange } from '@/utils/searchFilters';

const PRESET_ICONS: Record<DatePreset, IconName> = {
  today: 'calendar-today',
  tomorrow: 'calendar-arrow-right',
  weekend: 'calendar-weekend',
  next7Days: 'calendar-week',
  next30Days: 'calendar-month',
};

interface DateRangeSheetProps {
  /** Shows the presets. The two date pickers that can follow outlast it. */
  isOpen: boolean;
  onSelect: (dates: DatePreset | DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ isOpen, onSelect, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslator();
  const today = useAppSelector(selectToday);
  const [isPickingStart, setIsPickingStart] = useState(false);
  const [dateFrom, setDateFrom] = useState<BerlinDate | null>(null);
  const options: Option<DatePreset | 'custom'>[] = [
    ...DATE_PRESETS.map((value) => ({
      value,
      label: t(`search.datePreset.${value}`),
      icon: PRESET_ICONS[value],
    })),
    { value: 'custom', label: t('search.customDates'), icon: 'calendar-edit' },
  ];

  return (
    <>
      {isOpen && (
        <OptionSheet
          title={t('search.filter.dates')}
          options={options}
          selectedValue={undefined}
          onSelect={(value) => (value === 'custom' ? setIsPickingStart(true) : onSelect(value))}
          onClose={onClose}
        />
      )}
      {isPickingStart && (
        <DateSheet
          title={t('search.firstDay')}
          initialDate={today}
          minDate={today}
          onSelect={setDateFrom}
          onClose={() => setIsPickingStart(false)}
        />
      )}
      {dateFrom !== null && (
        <DateSheet
          title={t('search.lastDay')}
          initialDate={dateFrom}
          minDate={dateFrom}
          onSelect={(dateTo) => onSelect({ dateFrom, dateTo })}
          onClose={() => setDateFrom(null)}
        />
      )}
    </>
  );
}
