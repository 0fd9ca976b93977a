import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveButton } from '@/components/entries/SaveButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useListingLabels } from '@/hooks/useListingLabels';
import { useTranslator } from '@/hooks/useTranslator';
import type { HousingListing } from '@/store/api/generated';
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
  const entry = { itemType: 'housing', snapshot: listing } as const;
  return (
    <Card>
      <Touchable
        accessibilityLabel={joinParts([
          title,
          `${rent} ${t('housing.perMonth')}`,
          size,
          availability,
        ])}
        onPress={() => openEntry(entry)}
      >
        <ListingPicture
          url={listing.photos[0]?.thumbnailUrl}
          coverIconSize={48}
          style={styles.picture}
        >
          <Badge label={type} color="onImage" />
        </ListingPicture>
        <View style={styles.texts}>
          <RentLine rent={rent} variant="heading" />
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
  texts: { padding: spacing.md },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
