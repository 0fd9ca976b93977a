import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateSheet } from '@/components/ui/DateSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectToday } from '@/store/slices/clock';
import { selectHousingFilters, setHousingFilters } from '@/store/slices/housingFilters';
import { formatShortDate } from '@/utils/dateFormat';
import {
  HOUSING_SORTS,
  HOUSING_TYPES,
  type HousingFilters,
  limitInputSchema,
} from '@/utils/housingFilters';

/** With large text, the two fields no longer fit in a row and wrap. */
const MIN_FIELD_WIDTH = 130;

function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="captionStrong" accessibilityRole="header">
        {title}
      </Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface LimitFieldProps {
  label: string;
  suffix: string;
  value: string;
  onChangeText: (text: string) => void;
}

function LimitField(props: LimitFieldProps): ReactElement {
  const { t } = useTranslator();
  const error = v.is(limitInputSchema, props.value) ? undefined : t('housing.filter.invalidNumber');
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.wide, { minWidth }]}>
      <TextField
        {...props}
        Input={BottomSheetTextInput}
        inputMode="numeric"
        returnKeyType="done"
        placeholder={t('housing.filter.anyValue')}
        error={error}
      />
    </View>
  );
}

export function HousingFilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { t } = translator;
  const today = useAppSelector(selectToday);
  const [filters, setFilters] = useState(useAppSelector(selectHousingFilters));
  const [rentText, setRentText] = useState(String(filters.maxRentTotal ?? ''));
  const [sizeText, setSizeText] = useState(String(filters.minSizeSqm ?? ''));
  const [isPickingDate, setIsPickingDate] = useState(false);
  const limits = v.safeParse(
    v.object({ maxRentTotal: limitInputSchema, minSizeSqm: limitInputSchema }),
    { maxRentTotal: rentText, minSizeSqm: sizeText },
  );
  const { availableBy } = filters;

  function applyFilters(newFilters: HousingFilters): void {
    dispatch(setHousingFilters(newFilters));
    onClose();
  }

  return (
    <>
      <Sheet title={t('housing.filter.title')} onClose={onClose}>
        <View style={styles.row}>
          <LimitField
            label={t('housing.filter.maxRent')}
            suffix="€"
            value={rentText}
            onChangeText={setRentText}
          />
          <LimitField
            label={t('housing.filter.minSize')}
            suffix="m²"
            value={sizeText}
            onChangeText={setSizeText}
          />
        </View>
        <ChipGroup title={t('housing.filter.type')}>
          {HOUSING_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`housing.type.${type}`)}
              isSelected={filters.type === type}
              onPress={() =>
                setFilters({ ...filters, type: filters.type === type ? undefined : type })
              }
            />
          ))}
        </ChipGroup>
        <ChipGroup title={t('housing.filter.moveIn')}>
          <Chip
            label={t('housing.filter.anyValue')}
            isSelected={!availableBy}
            onPress={() => setFilters({ ...filters, availableBy: undefined })}
          />
          <Chip
            icon="calendar-month-outline"
            label={
              availableBy
                ? formatShortDate(availableBy, today, translator)
                : t('housing.filter.chooseDate')
            }
            isSelected={Boolean(availableBy)}
            onPress={() => setIsPickingDate(true)}
          />
        </ChipGroup>
        <ChipGroup title={t('housing.filter.sort')}>
          {HOUSING_SORTS.map((sort) => (
            <Chip
              key={sort}
              label={t(`housing.sort.${sort}`)}
              isSelected={(filters.sort ?? 'newest') === sort}
              onPress={() => setFilters({ ...filters, sort: sort === 'newest' ? undefined : sort })}
            />
          ))}
        </ChipGroup>
        <View>
          <Button
            label={t('housing.filter.apply')}
            isDisabled={!limits.success}
            onPress={() => limits.success && applyFilters({ ...filters, ...limits.output })}
          />
          <Button
            variant="text"
            label={t('housing.filter.reset')}
            onPress={() => applyFilters({})}
          />
        </View>
      </Sheet>
      {isPickingDate && (
        <DateSheet
          title={t('housing.filter.moveIn')}
          initialDate={availableBy ?? today}
          minDate={today}
          onSelect={(date) => setFilters({ ...filters, availableBy: date })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  wide: { flex: 1 },
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
