import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { fonts, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import type { EventMapProps } from '@/services/types/radar';

import type { MapCredit } from './tileProvider';

interface MapCreditsProps extends Pick<
  EventMapProps,
  'controlsHeight' | 'theme' | 'translator' | 'onOpenLink'
> {
  credits: MapCredit[];
}

/** The tile provider's attribution. It sits below the controls, clear of the sheets. */
export function MapCredits(props: MapCreditsProps): ReactElement {
  const { colors } = props.theme;
  return (
    <View style={[styles.row, { top: props.controlsHeight, backgroundColor: `${colors.card}D9` }]}>
      {props.credits.map(({ labelKey, url }) => (
        <Pressable
          key={url}
          accessibilityRole="link"
          hitSlop={{ top: spacing.sm, bottom: spacing.xl }}
          onPress={() => props.onOpenLink(url)}
        >
          <Text
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={[styles.label, { color: colors.text }]}
          >
            {props.translator.t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: spacing.lg,
    maxWidth: '90%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
  label: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 16 },
});
