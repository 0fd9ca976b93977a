import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface ScrollScreenProps {
  title?: string;
  children: ReactNode;
}

/** A pushed screen with a back button and padded, scrolling content. */
export function ScrollScreen({ title, children }: ScrollScreenProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
