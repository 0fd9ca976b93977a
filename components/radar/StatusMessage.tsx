import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import type { EmptyStateAction } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { type ColorName, spacing } from '@/constants/theme';

export interface StatusMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action: EmptyStateAction;
  onClose?: () => void;
}

/** An empty or error state that is compact enough to leave the map visible. */
export function StatusMessage(props: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <IconTile icon={props.icon} color={props.color} size={36} />
        <Text variant="strong" accessibilityLiveRegion="polite" style={styles.title}>
          {props.title}
        </Text>
        {props.onClose && (
          <View style={styles.close}>
            <CloseButton onPress={props.onClose} />
          </View>
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        {props.message}
      </Text>
      <Button {...props.action} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  button: { marginTop: spacing.xs },
  close: { margin: -spacing.md },
});
