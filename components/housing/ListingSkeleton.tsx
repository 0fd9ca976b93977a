import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { CARD_PICTURE_HEIGHT } from './ListingCard';

export function ListingSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonBlock height={CARD_PICTURE_HEIGHT} borderRadius={0} />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" height={20} />
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="60%" height={14} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.sm, padding: spacing.md } });
