import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this value changes, as after a new filter. */
  resetKey?: string;
}

/** A virtualized, padded list of cards that scrolls to the top when its tab is tapped again. */
export function List<Item>({
  resetKey,
  refreshing,
  onRefresh,
  contentContainerStyle,
  ...props
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={refreshing ?? false}
            onRefresh={onRefresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        ) : undefined
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  gap: { height: spacing.md },
});
