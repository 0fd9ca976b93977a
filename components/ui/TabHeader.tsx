import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';

import { HeaderRow } from './HeaderRow';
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
    <HeaderRow>
      {titleAction ? (
        <Touchable {...titleAction} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
