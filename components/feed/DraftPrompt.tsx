import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslator } from '@/hooks/useTranslator';

interface DraftPromptProps {
  hasChanges: boolean;
  onDiscard: () => void;
}

/** Asks whether to keep or discard an unpublished post before its screen is left. */
export function DraftPrompt({ hasChanges, onDiscard }: DraftPromptProps): ReactElement | null {
  const { t } = useTranslator();
  const { isAsking, leave, stay } = useLeaveGuard(hasChanges);
  if (!isAsking) return null;
  return (
    <Sheet title={t('feed.compose.discardTitle')} onClose={stay}>
      <Text color="secondaryText">{t('feed.compose.discardMessage')}</Text>
      <Button
        variant="danger"
        label={t('common.discard.confirm')}
        onPress={() => {
          onDiscard();
          leave();
        }}
      />
      <Button variant="secondary" label={t('feed.compose.keepDraft')} onPress={leave} />
      <Button variant="text" label={t('feed.compose.keepWriting')} onPress={stay} />
    </Sheet>
  );
}
