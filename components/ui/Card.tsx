import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { radius } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

interface CardProps {
  children: ReactNode;
  /** Size and margins of the card. */
  style?: StyleProp<ViewStyle>;
  /** Padding and layout of its children. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({ children, style, contentStyle }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={[styles.card, style]} contentStyle={styles.fill}>
      <View style={[styles.fill, styles.content, contentStyle]}>{children}</View>
    </PaperCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  fill: { flexGrow: 1 },
  content: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
