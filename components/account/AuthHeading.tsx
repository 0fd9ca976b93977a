import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appIcon from '@/assets/images/icon.png';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

const MARK_SIZE = 64;

interface AuthHeadingProps {
  title: string;
  message: string;
  /** Replaces the app's mark. */
  icon?: IconName;
}

export function AuthHeading({ title, message, icon }: AuthHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {icon ? (
        <IconTile icon={icon} size={MARK_SIZE} />
      ) : (
        <Image source={appIcon} aria-hidden accessibilityIgnoresInvertColors style={styles.mark} />
      )}
      <Text variant="title" accessibilityRole="header">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: 18 },
});
