import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';

interface EventActionsProps {
  event: EventSummary;
  ticketUrl: string | null;
  organiserUrl: string | null;
}

export function EventActions({ event, ticketUrl, organiserUrl }: EventActionsProps): ReactElement {
  const { t } = useTranslator();
  const { openLink, openRoute } = useDeviceActions();
  const url = ticketUrl ?? organiserUrl;
  return (
    <ActionBar>
      <Button
        variant={url ? 'secondary' : 'primary'}
        icon="directions"
        label={t('events.detail.route')}
        onPress={() => openRoute(event)}
        style={!url && styles.wide}
      />
      {url !== null && (
        <Button
          icon="open-in-new"
          label={t(ticketUrl ? 'events.detail.tickets' : 'events.detail.website')}
          onPress={() => openLink(url)}
          style={styles.wide}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
