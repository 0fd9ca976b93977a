import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { OptionList } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useServerForm } from '@/hooks/useServerForm';
import { useSignInOnExpiry } from '@/hooks/useSignInOnExpiry';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { ReportReason } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { selectToken } from '@/store/slices/session';
import { selectSettings } from '@/store/slices/settings';
import { goBack } from '@/utils/navigation';
import { REPORT_REASONS, reportSchema, type ReportTarget } from '@/utils/reports';

const REASON_ICONS: Record<ReportReason, IconName> = {
  incorrect: 'alert-circle-outline',
  outdated: 'clock-alert-outline',
  spam: 'bullhorn-outline',
  scam: 'shield-alert-outline',
  offensive: 'emoticon-angry-outline',
  illegal: 'gavel',
  other: 'dots-horizontal-circle-outline',
};

export function ReportScreen({ target }: { target: ReportTarget }): ReactElement {
  const { t } = useTranslator();
  const isGuest = useAppSelector(selectToken) === null;
  const { installId } = useAppSelector(selectSettings);
  const [createReport, { isSuccess }] = membersApi.endpoints.createReport.useMutation();
  const { form, submit, isPending, error } = useServerForm({
    schema: reportSchema,
    defaultValues: { details: '' },
    send: ({ reason, details }) =>
      createReport({
        // A member's report never carries the install id, which would link it to the account.
        reportRequest: {
          ...target,
          reason,
          ...(details && { details }),
          ...(isGuest && { installId }),
        },
      }).unwrap(),
  });
  useSignInOnExpiry();
  const title = t(`feed.report.title.${target.targetType}`);
  const { dirtyFields } = form.formState;

  if (isSuccess) {
    return (
      <FormScreen isModal title={title}>
        <EmptyState
          icon="check-circle-outline"
          color="success"
          title={t('feed.report.sentTitle')}
          message={t('feed.report.sentMessage')}
          action={{ label: t('feed.report.done'), onPress: goBack }}
        />
      </FormScreen>
    );
  }

  const options = REPORT_REASONS[target.targetType].map((value) => ({
    value,
    label: t(`feed.report.reason.${value}`),
    icon: REASON_ICONS[value],
  }));
  return (
    <FormScreen
      isModal
      title={title}
      footer={
        <>
          <RequestErrorNotice error={error} />
          <Button label={t('feed.report.send')} isBusy={isPending} onPress={submit} />
        </>
      }
    >
      <View>
        <Text variant="title" accessibilityRole="header">
          {t('feed.report.question')}
        </Text>
        <Text color="secondaryText">{t('feed.report.message')}</Text>
      </View>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <View style={styles.reasonField}>
            <Card contentStyle={styles.reasons}>
              <OptionList options={options} selectedValue={field.value} onSelect={field.onChange} />
            </Card>
            <FieldError message={fieldState.error && t('account.fieldError.reason_required')} />
          </View>
        )}
      />
      <FormTextField
        control={form.control}
        name="details"
        label={t('feed.report.details')}
        placeholder={t('feed.report.detailsPlaceholder')}
        multiline
      />
      <DiscardPrompt hasChanges={dirtyFields.details === true} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  reasonField: { gap: spacing.xs },
  reasons: { padding: spacing.xs },
});
