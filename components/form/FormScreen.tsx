import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/constants/theme';

/** Keeps the focused field's hint or error above the keyboard too. */
const FIELD_NOTE_HEIGHT = 56;

interface FormScreenProps {
  title?: string;
  isModal?: boolean;
  /** The submit button and its error. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen whose fields scroll clear of the keyboard. */
export function FormScreen({ title, isModal, footer, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);
  return (
    <Screen>
      <StackHeader title={title} isModal={isModal} />
      <KeyboardAwareScrollView
        bottomOffset={FIELD_NOTE_HEIGHT + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ActionBar>
            <View
              onLayout={({ nativeEvent }) =>
                setFooterHeight(nativeEvent.layout.height + 2 * spacing.md)
              }
              style={styles.footer}
            >
              {footer}
            </View>
          </ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { flex: 1, gap: spacing.md },
});
