import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PostCardList } from '@/components/feed/PostCardList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';
import type { Profile } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';

import { AccountActions } from './AccountActions';
import { ProfileSummary } from './ProfileSummary';

export function ProfileScreen({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslator();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const [segment, setSegment] = useState<'posts' | 'account'>('posts');
  const query = membersApi.endpoints.listOwnPosts.useInfiniteQuery();

  const header = (
    <View style={styles.header}>
      <ProfileSummary profile={profile} />
      {profile.isSuspended && (
        <Notice color="danger" icon="cancel" message={t('account.error.account_suspended')} />
      )}
      <SegmentedControl
        segments={[
          { value: 'posts', label: t('account.profile.posts') },
          { value: 'account', label: t('account.profile.account') },
        ]}
        selectedValue={segment}
        onSelect={setSegment}
      />
    </View>
  );
  return (
    <Screen>
      <StackHeader title={t('account.profile.title')} />
      {segment === 'posts' ? (
        <PostCardList
          query={query}
          emptyTitle={t('account.profile.emptyTitle')}
          emptyMessage={t('account.profile.emptyMessage')}
          ListHeaderComponent={header}
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.account, { paddingBottom }]}>
          {header}
          <AccountActions profile={profile} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  account: { paddingHorizontal: spacing.lg },
});
