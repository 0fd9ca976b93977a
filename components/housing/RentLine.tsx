import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';

export function RentLine({
  rent,
  variant,
}: {
  rent: string;
  variant: 'title' | 'heading';
}): ReactElement {
  const { t } = useTranslator();
  return (
    <Text variant={variant}>
      {rent}
      <Text variant="caption" color="secondaryText">
        {`  ${t('housing.perMonth')}`}
      </Text>
    </Text>
  );
}
