import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateAction {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: EmptyStateAction;
}

/** Spans its parent's width; the parent supplies the horizontal page padding. */
export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <IconTile icon={icon} color={color} size={72} />
      <View accessible accessibilityLiveRegion="polite" style={styles.texts}>
        <Text variant="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="secondaryText" style={styles.centered}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: `${colors.secondaryText}40`,
    borderRadius: radius.sheet,
  },
  texts: { gap: spacing.xs, alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
  button: { alignSelf: 'stretch' },
}));
