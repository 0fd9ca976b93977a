import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useDeviceActions } from '@/hooks/useDeviceActions';

/** An action bar whose one button opens `url` in the browser. */
export function LinkBar({ label, url }: { label: string; url: string }): ReactElement {
  const { openLink } = useDeviceActions();
  return (
    <ActionBar>
      <Button
        icon="open-in-new"
        label={label}
        onPress={() => openLink(url)}
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
