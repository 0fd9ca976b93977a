import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its blocks and announces them as one progress indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslator();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = radius.badge,
}: SkeletonBlockProps): ReactElement {
  return (
    <View style={{ width, height, borderRadius, backgroundColor: useTheme().colors.border }} />
  );
}

function SkeletonLines(): ReactElement {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width="55%" height={12} />
      <SkeletonBlock width="85%" height={16} />
      <SkeletonBlock width="40%" height={18} />
    </View>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
  isThumbnailLast?: boolean;
}

/** Cards with a thumbnail and three lines, the shape of most list rows. */
export function SkeletonRows({ rowCount = 4, isThumbnailLast }: SkeletonRowsProps): ReactElement[] {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} contentStyle={[styles.row, isThumbnailLast && styles.reversed]}>
      <SkeletonBlock width={76} height={76} borderRadius={radius.thumbnail} />
      <SkeletonLines />
    </Card>
  ));
}

/** A card with a full-width picture above three lines. */
export function SkeletonPictureCard(): ReactElement {
  return (
    <Card>
      <SkeletonBlock height={176} borderRadius={0} />
      <View style={styles.row}>
        <SkeletonLines />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  lines: { flex: 1, gap: spacing.sm },
});
