import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { EventSummary } from '@/store/api/generated';
import { openEntry } from '@/utils/navigation';
import { joinParts } from '@/utils/text';

interface EventTouchableProps {
  event: EventSummary;
  /** Read by screen readers after the title. */
  details: string[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The tappable area of a carousel card. */
export function EventTouchable({
  event,
  details,
  style,
  children,
}: EventTouchableProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={joinParts([event.title, ...details])}
      onPress={() => openEntry({ itemType: 'event', snapshot: event })}
      style={[styles.fill, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
