import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getBerlinDate, getBerlinInstant, TIME_ZONE } from '@/utils/berlinTime';

import type { DatePickerComponent, DatePickerProps } from './types/device';

interface PickerOptions {
  mode: 'date';
  timeZoneName: string;
  value: Date;
  minimumDate: Date;
}

function getPickerOptions({ date, minDate }: DatePickerProps): PickerOptions {
  return {
    mode: 'date',
    timeZoneName: TIME_ZONE,
    value: new Date(getBerlinInstant(date, '12:00')),
    minimumDate: new Date(getBerlinInstant(minDate)),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="inline"
      locale={props.language}
      accentColor={props.accentColor}
      onValueChange={(_event, value) => props.onSelect(getBerlinDate(value.getTime()))}
      style={styles.inlinePicker}
    />
  );
}

/** Opens the dialog once. `DateTimePicker` would reset its selection whenever a handler changes. */
function DialogDatePicker(props: DatePickerProps): null {
  const getOptions = useEffectEvent(() => getPickerOptions(props));
  const reportResult = useEffectEvent((value: Date | null) =>
    value ? props.onSelect(getBerlinDate(value.getTime())) : props.onDismiss(),
  );

  useEffect(() => {
    let isOpen = true;
    function handleClose(value: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(value);
    }
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, value) => handleClose(value),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss('date');
      isOpen = false;
    };
  }, []);
  return null;
}

export const DeviceDatePicker: DatePickerComponent = (props) =>
  Platform.OS === 'android' ? <DialogDatePicker {...props} /> : <InlineDatePicker {...props} />;

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
