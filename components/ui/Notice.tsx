import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: { label: string; onPress: () => unknown };
}

/** A tinted inline message with an optional next step. */
export function Notice({
  message,
  icon = 'information-outline',
  color = 'warning',
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().getTint(color);
  return (
    <View accessibilityLiveRegion="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="captionStrong" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.thumbnail,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '35%', justifyContent: 'center' },
  actionLabel: { textAlign: 'right' },
});
