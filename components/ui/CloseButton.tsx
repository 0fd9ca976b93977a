import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { IconButton, type IconButtonVariant } from './IconButton';

interface CloseButtonProps {
  variant?: IconButtonVariant;
  onPress: () => void;
}

export function CloseButton({ variant = 'plain', onPress }: CloseButtonProps): ReactElement {
  const label = useTranslator().t('common.close');
  return <IconButton icon="close" variant={variant} accessibilityLabel={label} onPress={onPress} />;
}
