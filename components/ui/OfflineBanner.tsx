import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectIsOffline } from '@/store/slices/connectivity';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslator();
  if (!useAppSelector(selectIsOffline)) return null;
  return (
    <View accessibilityRole="alert" accessibilityLiveRegion="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.text}>
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ getTint }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: getTint('warning'),
  },
  text: { flexShrink: 1 },
}));
