import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import type { DatePickerProps } from '@/services/types/device';
import { addDays, formatDatePattern, getIsoWeekday } from '@/utils/berlinTime';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

/** A grid of the six weeks from `minDate`. Each day is labelled with its ISO date. */
export function FakeDatePicker({
  date,
  minDate,
  language,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  const monday = addDays(minDate, 1 - getIsoWeekday(minDate));
  const days = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(monday, index),
  );
  return (
    <View style={styles.grid}>
      {days.slice(0, DAYS_PER_WEEK).map((day) => (
        <View key={day} style={[styles.cell, styles.weekday]}>
          <Text variant="label" color="secondaryText">
            {formatDatePattern(day, 'dd', language)}
          </Text>
        </View>
      ))}
      {days.map((day) => (
        <Touchable
          key={day}
          accessibilityLabel={day}
          disabled={day < minDate}
          onPress={() => onSelect(day)}
          style={[
            styles.cell,
            day < minDate && styles.disabled,
            day === date && { backgroundColor: accentColor },
          ]}
        >
          <Text variant="captionStrong" color={day === date ? 'onAccent' : 'text'}>
            {formatDatePattern(day, day.endsWith('-01') ? 'MMM' : 'D', language)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
  weekday: { paddingBottom: spacing.sm },
  disabled: { opacity: 0.3 },
});
