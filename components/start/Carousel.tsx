import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { EventSummary } from '@/store/api/generated';

const CARD_GAP = spacing.md;

interface CarouselProps {
  title: string;
  hint?: string;
  events: EventSummary[];
  cardWidth: number;
  renderCard: (event: EventSummary) => ReactElement;
}

/** A titled horizontal row that bleeds over the page padding; nothing if `events` is empty. */
export function Carousel({
  title,
  hint,
  events,
  cardWidth,
  renderCard,
}: CarouselProps): ReactElement | null {
  if (events.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} hint={hint} />
      <FlatList
        horizontal
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <View style={{ width: cardWidth }}>{renderCard(item)}</View>}
        initialNumToRender={3}
        windowSize={3}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
