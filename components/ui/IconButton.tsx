import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { type ColorName, MIN_TOUCH_SIZE, radius } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `overlay` is for use on top of a picture. */
export type IconButtonVariant = 'outlined' | 'overlay' | 'plain';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isSelected?: boolean;
}

const ICON_COLORS = { outlined: 'text', overlay: 'onImage', plain: 'secondaryText' } as const;

export function IconButton({
  icon,
  variant = 'outlined',
  color,
  isSelected,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-selected={isSelected} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={24} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  overlay: { backgroundColor: colors.scrim },
  plain: {},
}));
