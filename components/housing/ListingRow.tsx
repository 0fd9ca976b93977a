import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryRow } from '@/components/entries/EntryRow';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useListingLabels } from '@/hooks/useListingLabels';
import { useTranslator } from '@/hooks/useTranslator';
import type { HousingListing } from '@/store/api/generated';
import { joinParts } from '@/utils/text';

import { ListingPicture } from './ListingPicture';

export const ListingRow = memo(function ListingRow({
  listing,
}: {
  listing: HousingListing;
}): ReactElement {
  const { t } = useTranslator();
  const { type, rent, size, location, withdrawal } = useListingLabels(listing);
  return (
    <EntryRow
      entry={{ itemType: 'housing', snapshot: listing }}
      thumbnail={
        <ListingPicture
          type={listing.type}
          url={listing.photos[0]?.thumbnailUrl}
          style={styles.picture}
        />
      }
      lead={rent}
      context={t('housing.perMonth')}
      title={location}
      summary={joinParts([withdrawal ?? type, size])}
      isPast={withdrawal !== null}
    >
      <Badge label={withdrawal ?? type} color={withdrawal ? 'danger' : 'accent'} />
      <Text variant="label" color="secondaryText">
        {size}
      </Text>
    </EntryRow>
  );
});

const styles = StyleSheet.create({ picture: { flex: 1 } });
