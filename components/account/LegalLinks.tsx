import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

export function LegalLinks(): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.links}>
      <TextLink label={t('account.privacy')} onPress={() => router.push('/legal/privacy')} />
      <TextLink label={t('account.terms')} onPress={() => router.push('/legal/terms')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginTop: -spacing.sm,
  },
});
