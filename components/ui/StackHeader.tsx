import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';
import { goBack } from '@/utils/navigation';

import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  /** Controls on the right; without `title` they fill the row. */
  children?: ReactNode;
}

export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactElement {
  const { t } = useTranslator();
  return (
    <HeaderRow>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      {title !== undefined && (
        <Text
          variant="heading"
          accessibilityRole="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: spacing.xs },
});
