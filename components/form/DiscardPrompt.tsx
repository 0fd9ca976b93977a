import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslator } from '@/hooks/useTranslator';

interface DiscardPromptProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before the screen is left with unsaved input. */
export function DiscardPrompt({ hasChanges, onDiscard }: DiscardPromptProps): ReactElement | null {
  const { t } = useTranslator();
  const { isAsking, leave, stay } = useLeaveGuard(hasChanges);
  if (!isAsking) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={() => {
        onDiscard?.();
        leave();
      }}
      onClose={stay}
    />
  );
}
