import type { ComponentProps, ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '@/constants/theme';

import { InfoRow } from './InfoRow';

interface SwitchRowProps extends Pick<
  ComponentProps<typeof InfoRow>,
  'icon' | 'color' | 'title' | 'subtitle'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <InfoRow {...props}>
      <Switch
        accessibilityLabel={props.title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={spacing.md}
      />
    </InfoRow>
  );
}
