import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import { useTranslator } from '@/hooks/useTranslator';

/** A card row that turns reminders on and off. */
export function ReminderSwitch(): ReactElement {
  const { t } = useTranslator();
  const { openSystemSettings } = useDeviceActions();
  const { isEnabled, isDenied, setEnabled } = useReminderSetting();
  return (
    <>
      <SwitchRow
        icon="bell-outline"
        color="fleamarket"
        title={t('saved.reminders.title')}
        subtitle={t('saved.reminders.hint')}
        isOn={isEnabled}
        onChange={setEnabled}
      />
      {isDenied && (
        <View style={styles.notice}>
          <Notice
            message={t('saved.reminders.denied')}
            action={{ label: t('saved.reminders.openSettings'), onPress: openSystemSettings }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, paddingTop: 0 } });
