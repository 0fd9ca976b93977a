import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDay } from '@/store/selectors/events';
import { setDay } from '@/store/slices/browse';
import { NAMED_DAYS } from '@/utils/dayWindows';

/** Today, Tomorrow and Weekend. None is selected while a picked date applies. */
export function DayControl({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const day = useAppSelector(selectDay);
  return (
    <SegmentedControl
      segments={NAMED_DAYS.map((value) => ({ value, label: t(`events.day.${value}`) }))}
      selectedValue={typeof day === 'string' ? day : null}
      onSelect={(value) => dispatch(setDay(value))}
      style={style}
    />
  );
}
