import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import mark from '@/assets/images/mark.png';
import { ReminderSwitch } from '@/components/saved/ReminderSwitch';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectSettings, updateSettings } from '@/store/slices/settings';

import { ClearFavouritesRow } from './ClearFavouritesRow';
import { DefaultCityRow } from './DefaultCityRow';
import { LanguageRow } from './LanguageRow';

const LEGAL_PAGES = [
  { slug: 'privacy', icon: 'file-lock-outline' },
  { slug: 'terms', icon: 'file-document-outline' },
  { slug: 'imprint', icon: 'information-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { locationEnabled } = useAppSelector(selectSettings);
  return (
    <ScrollScreen title={t('settings.title')}>
      <RowGroup title={t('settings.groups.general')}>
        <DefaultCityRow />
        <LanguageRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.device')}>
        <SwitchRow
          icon="crosshairs-gps"
          color="exhibition"
          title={t('settings.location')}
          subtitle={t('settings.locationHint')}
          isOn={locationEnabled}
          onChange={(isOn) => dispatch(updateSettings({ locationEnabled: isOn }))}
        />
        <ReminderSwitch />
        <InfoRow
          icon="account-cancel-outline"
          color="other"
          title={t('settings.blockedAuthors')}
          onPress={() => router.push('/settings/blocked-authors')}
        />
        <ClearFavouritesRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.about')}>
        <InfoRow
          icon="shield-check-outline"
          color="success"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.hint')}
          onPress={() => router.push('/settings/privacy')}
        />
        {LEGAL_PAGES.map(({ slug, icon }) => (
          <InfoRow
            key={slug}
            icon={icon}
            color="other"
            title={t(`settings.legal.${slug}`)}
            onPress={() => router.push(`/legal/${slug}`)}
          />
        ))}
      </RowGroup>
      <View style={styles.footer}>
        <Image source={mark} style={styles.mark} />
        <Text variant="caption" color="secondaryText">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
  mark: { width: 40, height: 40 },
});
