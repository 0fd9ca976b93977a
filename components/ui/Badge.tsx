import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** `onImage` gives white text on a scrim, for use on top of a picture. */
  color?: ColorName;
}

export function Badge({ label, color = 'accent' }: BadgeProps): ReactElement {
  const { colors, getTint } = useTheme();
  const backgroundColor = color === 'onImage' ? colors.scrim : getTint(color);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.badge },
});
