import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { HousingListing } from '@/store/api/generated';
import { formatTerm } from '@/utils/housingLabels';

function RentRow({
  label,
  value,
  isTotal,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}): ReactElement {
  const styles = useStyles();
  const variant = isTotal ? 'strong' : 'body';
  return (
    <View accessible style={[styles.row, isTotal && styles.totalRow]}>
      <Text variant={variant} color={isTotal ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}

/** The rent split into base and extras, the deposit and the term. */
export function RentCard({ listing }: { listing: HousingListing }): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatEuro } = translator;
  const { rentBase, rentExtras, rentTotal, deposit } = listing;
  return (
    <Card contentStyle={styles.card}>
      <View style={styles.bar}>
        <View style={[styles.share, { flex: rentBase }]} />
        {rentExtras > 0 && (
          <View style={[styles.share, styles.extrasShare, { flex: rentExtras }]} />
        )}
      </View>
      <RentRow label={t('housing.detail.rentBase')} value={formatEuro(rentBase)} />
      <RentRow label={t('housing.detail.rentExtras')} value={formatEuro(rentExtras)} />
      <RentRow label={t('housing.detail.rentTotal')} value={formatEuro(rentTotal)} isTotal />
      <RentRow
        label={t('housing.detail.deposit')}
        value={deposit === null ? t('housing.detail.notStated') : formatEuro(deposit)}
      />
      <RentRow label={t('housing.detail.term')} value={formatTerm(listing, translator)} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.lg },
  bar: { flexDirection: 'row', gap: 3, marginBottom: spacing.xs },
  share: { height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
  extrasShare: { opacity: 0.4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  totalRow: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
