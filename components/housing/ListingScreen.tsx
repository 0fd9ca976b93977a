import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailPlaceholder } from '@/components/entries/DetailPlaceholder';
import { DetailScreen } from '@/components/entries/DetailScreen';
import { LinkBar } from '@/components/entries/LinkBar';
import { ReportLink } from '@/components/entries/ReportLink';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEntry } from '@/hooks/useEntry';
import { useListingLabels } from '@/hooks/useListingLabels';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { contentApi } from '@/store/api/contentApi';
import type { EnergyCertificate, HousingListing } from '@/store/api/generated';
import { selectNowMs } from '@/store/slices/clock';
import { formatAge } from '@/utils/dateFormat';
import { formatEnergyDetails } from '@/utils/housingLabels';
import { getHttpsUrl } from '@/utils/links';
import { joinParts } from '@/utils/text';

import { ListingGallery } from './ListingGallery';
import { ListingStats } from './ListingStats';
import { RentCard } from './RentCard';
import { RentLine } from './RentLine';

function EnergyCard({ certificate }: { certificate: EnergyCertificate }): ReactElement {
  const translator = useTranslator();
  const name = certificate.energyClass;
  const title = name
    ? translator.t('housing.energy.energyClass', { name })
    : translator.t('housing.energy.title');
  return (
    <Card>
      <InfoRow
        icon="leaf"
        color="success"
        title={title}
        subtitle={formatEnergyDetails(certificate, translator)}
      />
    </Card>
  );
}

function ListingDetail({ listing }: { listing: HousingListing }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const labels = useListingLabels(listing);
  const age = formatAge(listing.publishedAt, useAppSelector(selectNowMs), translator);
  const providerUrl = getHttpsUrl(listing.providerUrl);
  return (
    <DetailScreen
      entry={{ itemType: 'housing', snapshot: listing }}
      title={labels.title}
      shareSummary={`${labels.title}\n${joinParts([`${labels.rent} ${t('housing.perMonth')}`, labels.size])}`}
      withdrawal={labels.withdrawal}
      hero={<ListingGallery listing={listing} />}
      footer={
        providerUrl !== null && <LinkBar label={t('housing.detail.provider')} url={providerUrl} />
      }
    >
      <View>
        <View style={styles.rentRow}>
          <RentLine rent={labels.rent} variant="title" />
          <Badge label={labels.type} />
        </View>
        <Text color="secondaryText">{labels.location}</Text>
      </View>
      <ListingStats listing={listing} moveInDate={labels.moveInDate} />
      <RentCard listing={listing} />
      {listing.energyCertificate && <EnergyCard certificate={listing.energyCertificate} />}
      <Text variant="caption" color="secondaryText">
        {t('housing.detail.published', { age })}
      </Text>
      <ReportLink targetType="housing" targetId={listing.id} />
    </DetailScreen>
  );
}

export function ListingScreen({ listingId }: { listingId: string }): ReactElement {
  const query = contentApi.endpoints.getListing.useQuery({ id: listingId });
  const { snapshot: listing, error } = useEntry('housing', listingId, query);
  return listing ? (
    <ListingDetail listing={listing} />
  ) : (
    <DetailPlaceholder error={error} onRetry={query.refetch} />
  );
}

const styles = StyleSheet.create({
  rentRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
