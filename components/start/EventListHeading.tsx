import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { LOW_COST_MAX_PRICE } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectEventFilters } from '@/store/slices/browse';
import { joinParts } from '@/utils/text';

/** Names the active filters, whose chips may have scrolled out of view. */
export function EventListHeading({ eventCount }: { eventCount: number }): ReactElement {
  const { t, formatEuro, formatNumber } = useTranslator();
  const { category, price } = useAppSelector(selectEventFilters);
  const filterNames = joinParts([
    category && t(`events.category.${category}`),
    price === 'free' && t('events.price.free'),
    price === 'lowCost' && t('events.filter.lowCost', { price: formatEuro(LOW_COST_MAX_PRICE) }),
  ]);
  return (
    <SectionHeader
      title={filterNames || t('events.start.allEvents')}
      hint={formatNumber(eventCount)}
    />
  );
}
