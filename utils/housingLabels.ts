import type { EnergyCertificate, HousingListing } from '@/store/api/generated';

import { formatDate } from './dateFormat';
import type { HousingFilters } from './housingFilters';
import { joinParts } from './text';
import type { Translator } from './translation';

export function formatArea(sizeSqm: number, { formatNumber }: Translator): string {
  return `${formatNumber(sizeSqm)}\u00A0m²`;
}

export function formatTerm({ minMonths, maxMonths }: HousingListing, { t }: Translator): string {
  const longestMonths = maxMonths ?? minMonths;
  if (longestMonths === null) return t('housing.detail.unlimited');
  const months = t('housing.detail.months', { count: longestMonths });
  if (minMonths === maxMonths) return months;
  if (minMonths === null) return t('housing.detail.maxTerm', { months });
  if (maxMonths === null) return t('housing.detail.minTerm', { months });
  return t('housing.detail.termRange', { min: minMonths, months });
}

/** Lists the stated values of `certificate`, one line for each subject. */
export function formatEnergyDetails(
  certificate: EnergyCertificate,
  translator: Translator,
): string {
  const { t, formatNumber } = translator;
  const { type, issuedOn, finalEnergy, primaryEnergy, heatingSource, constructionYear } =
    certificate;
  const issueDate = issuedOn && formatDate(issuedOn, 'shortWithYear', translator);
  const lines = [
    t(`housing.energy.type.${type}`),
    issueDate && t('housing.energy.issuedOn', { date: issueDate }),
    finalEnergy !== null && t('housing.energy.finalEnergy', { value: formatNumber(finalEnergy) }),
    primaryEnergy !== null &&
      t('housing.energy.primaryEnergy', { value: formatNumber(primaryEnergy) }),
    joinParts([
      heatingSource,
      constructionYear !== null && t('housing.energy.constructionYear', { year: constructionYear }),
    ]),
  ];
  return lines.filter(Boolean).join('\n');
}

interface FilterLabel {
  name: keyof HousingFilters;
  label: string;
}

/** Describes each filter that is set. */
export function getFilterLabels(filters: HousingFilters, translator: Translator): FilterLabel[] {
  const { t, formatEuro } = translator;
  const { type, maxRentTotal, minSizeSqm, availableBy, sort } = filters;
  const labels: FilterLabel[] = [];
  if (type) labels.push({ name: 'type', label: t(`housing.type.${type}`) });
  if (maxRentTotal !== undefined) {
    labels.push({
      name: 'maxRentTotal',
      label: t('housing.filter.rentChip', { price: formatEuro(maxRentTotal) }),
    });
  }
  if (minSizeSqm !== undefined) {
    labels.push({
      name: 'minSizeSqm',
      label: t('housing.filter.sizeChip', { size: formatArea(minSizeSqm, translator) }),
    });
  }
  if (availableBy) {
    labels.push({
      name: 'availableBy',
      label: t('housing.filter.moveInChip', { date: formatDate(availableBy, 'short', translator) }),
    });
  }
  if (sort) labels.push({ name: 'sort', label: t(`housing.sort.${sort}`) });
  return labels;
}
