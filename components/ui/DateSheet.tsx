import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { BerlinDate } from '@/utils/berlinTime';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateSheetProps {
  title: string;
  initialDate: BerlinDate;
  minDate: BerlinDate;
  onSelect: (date: BerlinDate) => void;
  onClose: () => void;
}

/** The system's date picker, open while it is mounted. Calls `onClose` before `onSelect`. */
export function DateSheet({
  title,
  initialDate,
  minDate,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const { DatePicker } = useServices();
  const { t, language } = useTranslator();
  const [date, setDate] = useState(initialDate);
  const pickerProps = {
    date,
    minDate,
    language,
    accentColor: useTheme().colors.accent,
    onDismiss: onClose,
  };

  function confirmDate(confirmedDate: BerlinDate): void {
    onClose();
    onSelect(confirmedDate);
  }

  if (Platform.OS === 'android') return <DatePicker {...pickerProps} onSelect={confirmDate} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker {...pickerProps} onSelect={setDate} />
      <Button label={t('common.apply')} onPress={() => confirmDate(date)} />
    </Sheet>
  );
}
