import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectHasStaleQueries } from '@/store/selectors/cachedQueries';
import { selectIsOffline } from '@/store/slices/connectivity';

/** Shows while the server fails to refresh a cached list. Offline, the banner says the same. */
export function StaleDataNotice(): ReactElement | null {
  const { t } = useTranslator();
  const hasStaleQueries = useAppSelector(selectHasStaleQueries);
  const isOffline = useAppSelector(selectIsOffline);
  if (!hasStaleQueries || isOffline) return null;
  return (
    <View accessibilityRole="alert" style={styles.notice}>
      <Notice icon="alert-circle-outline" message={t('common.staleDataNotice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
