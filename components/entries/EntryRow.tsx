import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import type { Entry } from '@/utils/entries';
import { openEntry } from '@/utils/navigation';
import { joinParts } from '@/utils/text';

import { SaveButton } from './SaveButton';

const NARROW_SCREEN_WIDTH = 360;

interface EntryRowProps {
  entry: Entry;
  /** A picture that fills its parent. */
  thumbnail: ReactNode;
  /** The emphasized start of the first line, such as the time. */
  lead: string;
  /** The rest of the first line. */
  context: string;
  title: string;
  /** The last line. */
  children: ReactNode;
  /** The content of `children` as text, for screen readers. */
  summary: string;
  /** Greys the row out. */
  isPast?: boolean;
}

/** The compact card of an entry, which opens it and saves it. */
export function EntryRow({
  entry,
  thumbnail,
  lead,
  context,
  title,
  children,
  summary,
  isPast,
}: EntryRowProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <Card>
      <Touchable
        accessibilityLabel={joinParts([title, lead, context, summary])}
        onPress={() => openEntry(entry)}
        style={styles.body}
      >
        <View
          style={[
            styles.thumbnail,
            isNarrow && styles.smallThumbnail,
            isPast && styles.pastThumbnail,
          ]}
        >
          {thumbnail}
        </View>
        <View style={styles.texts}>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            <Text variant="captionStrong" color={isPast ? 'secondaryText' : 'accent'}>
              {lead}
            </Text>
            {context && ` · ${context}`}
          </Text>
          <Text variant="strong" color={isPast ? 'secondaryText' : 'text'} numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.lastLine}>{children}</View>
        </View>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveButton entry={entry} title={title} />
      </View>
    </Card>
  );
}

const SAVE_BUTTON_CLEARANCE = 26;

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: 76,
    height: 76,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  smallThumbnail: { width: 56, height: 56 },
  pastThumbnail: { opacity: 0.45, filter: 'grayscale(1)' },
  texts: { flex: 1, gap: 2 },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
    marginRight: SAVE_BUTTON_CLEARANCE,
  },
  saveButton: { position: 'absolute', right: 0, bottom: 0 },
});
