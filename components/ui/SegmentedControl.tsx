import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityRole="tablist" style={[styles.track, style]}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            accessibilityRole="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, segments.length === 2 && styles.half]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  // Three segments keep their own widths, which 320 pt needs.
  half: { flexBasis: 0 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
