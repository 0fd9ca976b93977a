import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CitySheet } from '@/components/ui/CitySheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useCityName } from '@/hooks/useCityName';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

import { FieldError } from './FieldError';

interface CityFieldProps {
  label: string;
  cityId: string | null;
  onChange: (cityId: string | null) => void;
  /** Label of the option that selects no city; without it a city is required. */
  emptyLabel?: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

export function CityField(props: CityFieldProps): ReactElement {
  const { label, cityId, onChange, emptyLabel, hint, error, isDisabled } = props;
  const styles = useStyles();
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const cityName = useCityName(cityId);
  const value = cityName ?? emptyLabel ?? t('common.chooseCity');
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      <Touchable
        accessibilityLabel={`${label}: ${value}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, error !== undefined && styles.invalid]}
      >
        <Icon name="map-marker-outline" size={20} color="secondaryText" />
        <Text color={cityName ? 'text' : 'secondaryText'} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <FieldError message={error} />
      {hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
      {isOpen && (
        <CitySheet
          selectedCityId={cityId}
          emptyLabel={emptyLabel ?? false}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
