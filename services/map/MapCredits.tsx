import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { fonts, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/constants/theme';
import type { EventMapProps } from '@/services/types/radar';

import type { TileProvider } from './tileProvider';

interface MapCreditsProps extends Pick<
  EventMapProps,
  'controlsHeight' | 'theme' | 'translator' | 'onOpenLink'
> {
  provider: TileProvider;
}

/** The tile provider's attribution. It sits below the controls, clear of the sheets. */
export function MapCredits(props: MapCreditsProps): ReactElement {
  const { colors } = props.theme;
  const { credits, logo } = props.provider;
  return (
    <View style={[styles.attribution, { top: props.controlsHeight }]}>
      <View style={[styles.row, { backgroundColor: `${colors.card}D9` }]}>
        {credits.map(({ labelKey, url }) => (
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
      {logo !== undefined && <Image testID="map-logo" source={logo} style={styles.logo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  logo: { width: 88, height: 23 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
  label: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 16 },
});
