import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CitySheet } from '@/components/ui/CitySheet';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useCityName } from '@/hooks/useCityName';
import { useTranslator } from '@/hooks/useTranslator';

interface CityFieldProps extends FieldProps {
  cityId: string | null;
  onChange: (cityId: string | null) => void;
  /** Label of the option that selects no city; without it a city is required. */
  emptyLabel?: string;
  isDisabled?: boolean;
}

export function CityField(props: CityFieldProps): ReactElement {
  const { label, cityId, onChange, emptyLabel, hint, error, isDisabled } = props;
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const cityName = useCityName(cityId);
  const value = cityName ?? emptyLabel ?? t('common.chooseCity');
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        accessibilityLabel={`${label}: ${value}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="map-marker-outline" size={20} color="secondaryText" />
        <Text color={cityName ? 'text' : 'secondaryText'} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      {isOpen && (
        <CitySheet
          selectedCityId={cityId}
          emptyLabel={emptyLabel ?? false}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the tap target over the frame's padding.
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    padding: spacing.md,
  },
  value: { flex: 1 },
});
