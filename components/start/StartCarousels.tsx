import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectListDate } from '@/store/selectors/events';
import { selectFreeEvents, selectHighlights, selectQuickIdeas } from '@/store/selectors/start';

import { Carousel } from './Carousel';
import { FreeEventCard } from './FreeEventCard';
import { HighlightCard } from './HighlightCard';
import { QuickIdeaCard } from './QuickIdeaCard';

/** Leaves room for the page padding and the edge of the next card. */
const CARD_INSET = 72;

export function StartCarousels(): ReactElement {
  const { t } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const listDate = useAppSelector(selectListDate);

  function getCardWidth(baseWidth: number): number {
    return Math.min(baseWidth * fontScale, width - CARD_INSET);
  }

  return (
    <>
      <Carousel
        title={t('events.start.highlights')}
        events={useAppSelector(selectHighlights)}
        cardWidth={getCardWidth(330)}
        renderCard={(event) => <HighlightCard event={event} listDate={listDate} />}
      />
      <Carousel
        title={t('events.start.quickIdeas')}
        hint={t('events.start.quickIdeasHint')}
        events={useAppSelector(selectQuickIdeas)}
        cardWidth={getCardWidth(280)}
        renderCard={(event) => <QuickIdeaCard event={event} />}
      />
      <Carousel
        title={t('events.start.free')}
        events={useAppSelector(selectFreeEvents)}
        cardWidth={getCardWidth(166)}
        renderCard={(event) => <FreeEventCard event={event} listDate={listDate} />}
      />
    </>
  );
}
