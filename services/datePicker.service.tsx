import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getBerlinDate, getBerlinInstant, TIME_ZONE } from '@/utils/berlinTime';

import type { DatePickerProps } from './types/device';

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      timeZoneName={TIME_ZONE}
      locale={props.language}
      accentColor={props.accentColor}
      value={new Date(getBerlinInstant(props.date, '12:00'))}
      minimumDate={new Date(getBerlinInstant(props.minDate))}
      onValueChange={(_event, value) => props.onSelect(getBerlinDate(value.getTime()))}
      onDismiss={props.onDismiss}
    />
  );
}
