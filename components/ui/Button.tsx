import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { MAX_CONTROL_FONT_SCALE, radius, spacing, typography } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

const VARIANTS = {
  primary: { mode: 'contained', background: 'accent', foreground: 'onAccent' },
  danger: { mode: 'contained', background: 'danger', foreground: 'onAccent' },
  secondary: { mode: 'outlined', background: 'card', foreground: 'text' },
  text: { mode: 'text', background: null, foreground: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { mode, background, foreground } = VARIANTS[variant];
  const isInactive = isDisabled || isBusy;
  return (
    <PaperButton
      mode={mode}
      buttonColor={background ? colors[background] : undefined}
      textColor={colors[foreground]}
      icon={
        icon &&
        (() => <Icon name={icon} size={20} color={isInactive ? 'secondaryText' : foreground} />)
      }
      loading={isBusy}
      disabled={isInactive}
      onPress={() => onPress()}
      accessibilityLabel={label}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, (icon || isBusy) && styles.labelAfterIcon]}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { borderRadius: radius.pill, borderColor: colors.border },
  content: { minHeight: 50 },
  label: { ...typography.strong, letterSpacing: 0, marginHorizontal: 20, flexShrink: 1 },
  labelAfterIcon: { marginLeft: spacing.xl },
}));
