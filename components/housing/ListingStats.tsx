import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';
import type { HousingListing } from '@/store/api/generated';
import { formatArea } from '@/utils/housingLabels';

interface ListingStatsProps {
  listing: HousingListing;
  moveInDate: string | null;
}

export function ListingStats({ listing, moveInDate }: ListingStatsProps): ReactElement {
  const translator = useTranslator();
  const { t, formatNumber } = translator;
  const stats = [
    { label: t('housing.detail.size'), value: formatArea(listing.sizeSqm, translator) },
    { label: t('housing.detail.rooms'), value: formatNumber(listing.rooms) },
    { label: t('housing.detail.availableFrom'), value: moveInDate ?? t('housing.detail.now') },
  ];
  return (
    <View style={styles.stats}>
      {stats.map(({ label, value }) => (
        <Card key={label} style={styles.card}>
          <View accessible style={styles.stat}>
            <Text variant="heading">{value}</Text>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '30%' },
  stat: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
