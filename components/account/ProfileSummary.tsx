import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/feed/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useCityName } from '@/hooks/useCityName';
import { useTranslator } from '@/hooks/useTranslator';
import type { Profile } from '@/store/api/generated';
import { formatDatePattern, getBerlinDate } from '@/utils/berlinTime';

export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { t, language } = useTranslator();
  const cityName = useCityName(profile.homeCityId);
  const joinDate = getBerlinDate(Date.parse(profile.createdAt));
  const date = formatDatePattern(joinDate, 'MMMM\u00A0YYYY', language);
  return (
    <Card contentStyle={styles.summary}>
      <Avatar author={{ id: profile.userId, displayName: profile.displayName }} size={64} />
      <View accessible style={styles.texts}>
        <Text variant="heading">{profile.displayName}</Text>
        {cityName !== undefined && (
          <Text variant="captionStrong" color="accent">
            {cityName}
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {t('account.profile.memberSince', { date })}
        </Text>
      </View>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('account.edit.title')}
        onPress={() => router.push('/profile/edit')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
