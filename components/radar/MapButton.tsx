import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { floatingShadow, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

interface MapButtonProps extends ComponentProps<typeof Touchable> {
  label: string;
  icon?: IconName;
  hasChevron?: boolean;
  isActive?: boolean;
  /** Shows a spinner in place of `icon`. */
  isBusy?: boolean;
}

/** A pill that floats over the map. */
export function MapButton({
  label,
  icon,
  hasChevron,
  isActive,
  isBusy,
  style,
  ...props
}: MapButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = isActive ? 'onAccent' : 'accent';
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      style={[styles.button, isActive && styles.activeButton, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={iconColor} />
      )}
      <Text
        variant={hasChevron ? 'strong' : 'captionStrong'}
        color={isActive ? 'onAccent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={20} color="accent" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  activeButton: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
