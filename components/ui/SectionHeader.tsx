import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  hint?: string;
  /** Pass false where the parent already spaces its children. */
  hasGapBelow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  hint,
  hasGapBelow = true,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, hasGapBelow && styles.gapBelow, style]}>
      <Text variant="heading" accessibilityRole="header">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingTop: spacing.md,
  },
  gapBelow: { paddingBottom: spacing.sm },
});
