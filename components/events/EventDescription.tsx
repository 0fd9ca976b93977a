import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';

interface EventDescriptionProps {
  /** Undefined until the full record is loaded. */
  description: string | null | undefined;
  hasFailed: boolean;
  onRetry: () => unknown;
}

export function EventDescription({
  description,
  hasFailed,
  onRetry,
}: EventDescriptionProps): ReactElement | null {
  const { t } = useTranslator();
  if (description === undefined) {
    return hasFailed ? (
      <Notice
        message={t('events.detail.descriptionUnavailable')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock width="40%" height={20} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="75%" height={14} />
      </Skeleton>
    );
  }
  if (!description) return null;
  return (
    <View>
      <SectionHeader title={t('events.detail.about')} />
      <Text selectable>{description}</Text>
    </View>
  );
}
