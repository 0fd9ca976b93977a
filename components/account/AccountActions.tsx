import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { Profile } from '@/store/api/generated';
import { shareAccountExport } from '@/store/thunks/account';

import { SignOutButton } from './SignOutButton';

export function AccountActions({ profile }: { profile: Profile }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const accountExport = useAction(() => dispatch(shareAccountExport()));
  return (
    <View style={styles.actions}>
      <Card>
        <InfoRow icon="email-outline" title={t('account.email')} subtitle={profile.email} />
        <InfoRow
          icon="lock-outline"
          title={t(`account.passwordChange.${profile.hasPassword ? 'title' : 'setTitle'}`)}
          onPress={() => router.push('/profile/password')}
        />
        <InfoRow
          icon="tray-arrow-down"
          title={t('account.profile.export')}
          subtitle={t(accountExport.isPending ? 'common.loading' : 'account.profile.exportHint')}
          onPress={accountExport.run}
        />
        <InfoRow
          icon="account-cancel-outline"
          title={t('feed.block.title')}
          onPress={() => router.push('/settings/blocked-authors')}
        />
        <InfoRow
          icon="trash-can-outline"
          color="danger"
          title={t('account.delete.title')}
          onPress={() => router.push('/profile/delete')}
        />
      </Card>
      <RequestErrorNotice error={accountExport.error} />
      <SignOutButton />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md } });
