import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';

const GROUPS = [
  {
    name: 'phone',
    color: 'success',
    topics: [
      { name: 'position', icon: 'crosshairs-gps' },
      { name: 'favourites', icon: 'heart-outline' },
      { name: 'preferences', icon: 'history' },
    ],
  },
  {
    name: 'server',
    color: 'accent',
    topics: [
      { name: 'requests', icon: 'eye-outline' },
      { name: 'account', icon: 'account-outline' },
      { name: 'reports', icon: 'flag-outline' },
    ],
  },
  { name: 'map', color: 'warning', topics: [{ name: 'tiles', icon: 'map-outline' }] },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <ScrollScreen title={t('settings.privacy.title')}>
      <Text>{t('settings.privacy.introduction')}</Text>
      {GROUPS.map((group) => (
        <RowGroup key={group.name} title={t(`settings.privacy.${group.name}`)}>
          {group.topics.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              color={group.color}
              title={t(`settings.privacy.${name}.title`)}
              subtitle={t(`settings.privacy.${name}.text`)}
            />
          ))}
        </RowGroup>
      ))}
      <Button
        variant="text"
        label={t('settings.legal.privacy')}
        onPress={() => router.push('/legal/privacy')}
      />
    </ScrollScreen>
  );
}
