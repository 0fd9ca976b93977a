import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { PostAuthor } from '@/store/api/generated';
import { getAvatarColor, getInitials } from '@/utils/avatars';

const LARGE_SIZE = 64;

export function Avatar({ author, size = 44 }: { author: PostAuthor; size?: number }): ReactElement {
  const color = getAvatarColor(author.id);
  const backgroundColor = useTheme().getTint(color);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size >= LARGE_SIZE ? 'title' : 'strong'}
        color={color}
        allowFontScaling={false}
      >
        {getInitials(author.displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
