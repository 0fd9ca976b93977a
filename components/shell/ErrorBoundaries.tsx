import Constants from 'expo-constants';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { MAX_CRASH_MESSAGE_LENGTH, MAX_CRASH_STACK_LENGTH } from '@/constants/memberLimits';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { membersApi } from '@/store/api/membersApi';
import { selectSettings } from '@/store/slices/settings';

import { ThemeProviders } from './ThemeProviders';

/** Sends nothing until "Send report" is tapped. */
function CrashNotice({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslator();
  const { installId } = useAppSelector(selectSettings);
  const [createCrashReport, report] = membersApi.endpoints.createCrashReport.useMutation();

  function sendReport(): void {
    void createCrashReport({
      crashReportRequest: {
        installId,
        message: String(error).slice(0, MAX_CRASH_MESSAGE_LENGTH),
        stack: error.stack?.slice(0, MAX_CRASH_STACK_LENGTH),
        appVersion: Constants.expoConfig?.version,
        platform: Platform.OS,
      },
    });
  }

  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
      <RequestErrorNotice error={report.error} />
      {report.isSuccess ? (
        <Notice color="success" icon="check-circle-outline" message={t('common.crash.sent')} />
      ) : (
        <Button
          variant="secondary"
          label={t('common.crash.send')}
          isBusy={report.isLoading}
          onPress={sendReport}
        />
      )}
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {t('common.crash.hint')}
      </Text>
    </>
  );
}

/** Replaces one crashed screen. The navigator lives on, so Back works. */
export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return (
    <ScrollScreen>
      <CrashNotice {...props} />
    </ScrollScreen>
  );
}

/** Replaces the root layout, and with it the layout's providers. */
export function RootErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProviders>
      <Screen>
        <ScrollView contentContainerStyle={styles.content}>
          <CrashNotice {...props} />
        </ScrollView>
      </Screen>
    </ThemeProviders>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  hint: { textAlign: 'center' },
});
