import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { MAX_CONTROL_FONT_SCALE, radius, spacing, typography } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <PaperChip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      icon={
        icon &&
        (() => (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color={color} />
          </View>
        ))
      }
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel ?? label}
      hitSlop={spacing.sm}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.chip, isSelected && styles.selectedChip]}
      textStyle={[styles.label, { color: colors[color] }]}
    >
      {label}
    </PaperChip>
  );
}

/** A horizontally scrolling row of chips that spans the screen's width. */
export function ChipRow({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: { borderRadius: radius.pill, backgroundColor: colors.card, borderColor: colors.border },
  selectedChip: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  icon: { marginLeft: spacing.xs, marginRight: -2 },
  label: { ...typography.captionStrong, letterSpacing: 0, marginVertical: 9 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
