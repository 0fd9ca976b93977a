import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveButton } from '@/components/entries/SaveButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useListingLabels } from '@/hooks/useListingLabels';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { HousingListing } from '@/store/api/generated';
import { selectIsNewListing } from '@/store/slices/browse';
import { openEntry } from '@/utils/navigation';
import { joinParts } from '@/utils/text';

import { ListingPicture } from './ListingPicture';
import { RentLine } from './RentLine';

export const ListingCard = memo(function ListingCard({
  listing,
}: {
  listing: HousingListing;
}): ReactElement {
  const { t, formatEuro } = useTranslator();
  const { title, type, rent, size, location, availability } = useListingLabels(listing);
  const isNew = useAppSelector((state) => selectIsNewListing(state, listing.publishedAt));
  const entry = { itemType: 'housing', snapshot: listing } as const;
  return (
    <Card>
      <Touchable
        accessibilityLabel={joinParts([
          isNew && t('housing.searches.newListing'),
          title,
          `${rent} ${t('housing.perMonth')}`,
          size,
          availability,
        ])}
        onPress={() => openEntry(entry)}
      >
        <ListingPicture
          type={listing.type}
          url={listing.photos[0]?.thumbnailUrl}
          coverIconSize={48}
          style={styles.picture}
        >
          <Badge label={type} color="onImage" />
        </ListingPicture>
        <View style={styles.texts}>
          <View style={styles.rentRow}>
            <RentLine rent={rent} variant="heading" />
            {isNew && <Badge label={t('housing.searches.newListing')} color="success" />}
          </View>
          <Text>
            {joinParts([size, t('housing.basePerSqm', { price: formatEuro(listing.pricePerSqm) })])}
          </Text>
          <Text variant="caption" color="secondaryText">
            {joinParts([location, availability])}
          </Text>
        </View>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveButton entry={entry} title={title} variant="overlay" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  picture: { height: 168, alignItems: 'flex-start', padding: spacing.md },
  rentRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: { padding: spacing.md },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
