import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

/** A card of `InfoRow`s under a small heading. */
export function RowGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <Text
        variant="captionStrong"
        color="secondaryText"
        accessibilityRole="header"
        style={styles.title}
      >
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
});
