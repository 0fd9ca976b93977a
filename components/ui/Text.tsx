import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TextVariant = keyof typeof typography;

/** Beyond these scales, common German words no longer fit on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.4, heading: 1.7 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** `numberOfLines` grows with the system's text scale, so that about as many words show. */
export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  numberOfLines,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={numberOfLines && numberOfLines * Math.round(fontScale)}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
