import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { coverGradients, type Gradient, radius, scrimGradient } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useTheme';
import { resolveServerUrl } from '@/utils/links';

import { Icon } from './Icon';

const RING_HEIGHTS = ['170%', '116%', '64%'] as const;
const FADE_IN_MS = 150;

interface PictureProps {
  url: string | null | undefined;
  /** A smaller version that shows while `url` loads, and in its place if that fails. */
  previewUrl?: string | null;
  coverIcon: IconName;
  coverIconSize?: number;
  coverGradient?: Gradient;
  /** Darkens the lower part, so that `children` in white stay readable. */
  hasScrim?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The props of a wrapper that selects the cover itself. */
export type PicturePropsWithoutCover = Omit<PictureProps, 'coverIcon' | 'coverGradient'>;

/** An image from the server, or the ring cover if there is none or it fails to load. */
export function Picture(props: PictureProps): ReactElement {
  const { previewUrl, coverIcon, coverIconSize = 30, coverGradient = coverGradients.other } = props;
  const styles = useStyles();
  const { apiUrl } = useServices();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const url = [props.url, previewUrl].find(
    (candidate) => candidate && !failedUrls.includes(candidate),
  );

  return (
    <View style={[styles.frame, props.style]}>
      {url ? (
        <Image
          source={resolveServerUrl(url, apiUrl)}
          placeholder={previewUrl ? resolveServerUrl(previewUrl, apiUrl) : undefined}
          placeholderContentFit="cover"
          recyclingKey={url}
          transition={FADE_IN_MS}
          onError={() => setFailedUrls((urls) => [...urls, url])}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LinearGradient
          colors={coverGradient}
          start={[0, 1]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        >
          <View style={[styles.rings, props.hasScrim && styles.raisedRings]}>
            {RING_HEIGHTS.map((height) => (
              <View key={height} style={[styles.ring, { height }]} />
            ))}
            <Icon name={coverIcon} size={coverIconSize} color="onImage" />
          </View>
        </LinearGradient>
      )}
      {props.hasScrim && (
        <LinearGradient
          colors={scrimGradient}
          locations={[0.25, 0.9]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {props.children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  rings: { height: '100%', alignItems: 'center', justifyContent: 'center' },
  // Keeps the icon above the text on the scrim, however many lines that has.
  raisedRings: { height: '75%', maxHeight: 228 },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: `${colors.onImage}14`,
  },
}));
