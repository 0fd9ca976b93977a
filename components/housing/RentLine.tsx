import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';

/** The texts are siblings, because Android would apply a nested caption's line height to both. */
export function RentLine({
  rent,
  variant,
}: {
  rent: string;
  variant: 'title' | 'heading';
}): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.line}>
      <Text variant={variant}>{rent}</Text>
      <Text variant="caption" color="secondaryText">
        {t('housing.perMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 7,
  },
});
