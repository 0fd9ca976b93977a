import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectStaleDataCause } from '@/store/selectors/cachedQueries';

import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { offline: 'cloud-off-outline', serverError: 'cloud-alert-outline' } as const;

export function StaleDataBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslator();
  const cause = useAppSelector(selectStaleDataCause);
  if (cause === null) return null;
  return (
    <View accessibilityRole="alert" accessibilityLiveRegion="polite" style={styles.banner}>
      <Icon name={ICONS[cause]} size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.text}>
        {t(`common.${cause}Banner`)}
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
