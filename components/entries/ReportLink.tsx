import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

interface ReportLinkProps {
  targetType: 'event' | 'housing';
  targetId: string;
}

export function ReportLink({ targetType, targetId }: ReportLinkProps): ReactElement {
  const label = useTranslator().t('common.reportProblem');
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => router.push({ pathname: '/report', params: { targetType, targetId } })}
      style={styles.link}
    >
      <Icon name="flag-outline" size={18} color="secondaryText" />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.sm },
});
