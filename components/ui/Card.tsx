import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { radius } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

interface CardProps {
  children: ReactNode;
  /** Size and margins of the card. iOS ignores `flexBasis` here, so use `width`. */
  style?: StyleProp<ViewStyle>;
  /** Padding and layout of its children. */
  contentStyle?: StyleProp<ViewStyle>;
  /** Grows to the height of its parent, such as that of the tallest card in a row. */
  fillsHeight?: boolean;
}

export function Card({ children, style, contentStyle, fillsHeight }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <PaperCard
      mode="contained"
      style={[styles.card, fillsHeight && styles.fullHeight, style]}
      contentStyle={styles.fill}
    >
      <View style={[styles.fill, styles.content, contentStyle]}>{children}</View>
    </PaperCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  // On iOS the card is two nested views, and the inner one grows only if `height` is set.
  fullHeight: { flexGrow: 1, height: 'auto' },
  fill: { flexGrow: 1 },
  content: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
