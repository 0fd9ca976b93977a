import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { floatingShadow, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  /** Greys the button out. It still calls `onPress`, which can explain why. */
  isMuted?: boolean;
  onPress: () => void;
  /** The position in the parent. */
  style: StyleProp<ViewStyle>;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const { icon, label, accessibilityLabel = label, isMuted, onPress, style } = props;
  const styles = useStyles();
  const color = isMuted ? 'secondaryText' : 'onAccent';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isMuted && styles.muted, style]}
    >
      <Icon name={icon} color={color} />
      <Text variant="strong" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
  muted: { backgroundColor: colors.surface },
}));
