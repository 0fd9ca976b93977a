import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityRole="radiogroup">
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const iconColor = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={String(value)}
            accessibilityRole="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            {icon && <Icon name={icon} color={iconColor} />}
            <Text
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'accent' : 'text'}
              style={styles.label}
            >
              {label}
            </Text>
            <Icon name={isSelected ? 'check-circle' : 'radiobox-blank'} color={iconColor} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** A single-choice sheet that closes on selection. */
export function OptionSheet<Value>({
  title,
  onClose,
  onSelect,
  ...props
}: OptionSheetProps<Value>): ReactElement {
  function selectAndClose(value: Value): void {
    onSelect(value);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...props} onSelect={selectAndClose} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.thumbnail,
  },
  selectedOption: { backgroundColor: colors.accentSurface },
  label: { flex: 1 },
}));
