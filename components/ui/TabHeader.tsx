import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Turns the title into a button with a chevron. */
  titleAction?: { accessibilityLabel: string; onPress: () => void };
  /** Icon buttons on the right. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  titleAction,
  children,
}: TabHeaderProps): ReactElement {
  const titles = (
    <>
      <View style={styles.titleRow}>
        <Text
          variant="title"
          accessibilityRole="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" color="accent" />}
      </View>
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {subtitle}
      </Text>
    </>
  );
  return (
    <View style={styles.header}>
      {titleAction ? (
        <Touchable {...titleAction} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
