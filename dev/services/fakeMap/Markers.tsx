import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { categoryIcons } from '@/constants/icons';
import {
  CLUSTER_PIN_RADIUS,
  NEARBY_RADIUS_METERS,
  PIN_HALO_WIDTH,
  PIN_RADIUS,
  PIN_STROKE_WIDTH,
  SELECTED_PIN_RADIUS,
  USER_DOT_RADIUS,
} from '@/constants/radar';
import { floatingShadow, lightTheme, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { EventCategory } from '@/store/api/generated';
import type { Coordinates } from '@/utils/distance';
import { offsetPosition } from '@/utils/mapGeometry';

import { type Camera, type Point, toScreen } from './camera';

const { colors } = lightTheme;
const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2;
const TOUCH_CENTER = { x: TOUCH_RADIUS, y: TOUCH_RADIUS };

function getCircleStyle({ x, y }: Point, radius: number, backgroundColor?: string): ViewStyle {
  return {
    position: 'absolute',
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    backgroundColor,
  };
}

interface MarkerProps {
  point: Point;
  label: string;
  /** The category of a single event, or the event count of a cluster. */
  content: EventCategory | number;
  isSelected: boolean;
  onPress: () => void;
}

export function Marker({ point, label, content, isSelected, onPress }: MarkerProps): ReactElement {
  const isCluster = typeof content === 'number';
  const color = isCluster ? colors.accent : colors[content];
  const unselectedRadius = isCluster ? CLUSTER_PIN_RADIUS : PIN_RADIUS;
  const radius = isSelected ? SELECTED_PIN_RADIUS : unselectedRadius;
  return (
    <Touchable
      testID="map-pin"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[getCircleStyle(point, TOUCH_RADIUS), isSelected && styles.selected]}
    >
      {(isCluster || isSelected) && (
        <View style={getCircleStyle(TOUCH_CENTER, radius + PIN_HALO_WIDTH, `${color}38`)} />
      )}
      <View style={[getCircleStyle(TOUCH_CENTER, radius + PIN_STROKE_WIDTH, color), styles.disc]}>
        {isCluster ? (
          <Text variant="captionStrong" color="onImage" allowFontScaling={false}>
            {content}
          </Text>
        ) : (
          <Icon name={categoryIcons[content]} size={radius + 2} color="onImage" />
        )}
      </View>
    </Touchable>
  );
}

export function UserArea(props: { position: Coordinates; camera: Camera }): ReactElement {
  const { accent } = useTheme().colors;
  const point = toScreen(props.position, props.camera);
  const edge = toScreen(offsetPosition(props.position, NEARBY_RADIUS_METERS, 0), props.camera);
  return (
    <View style={styles.overlay}>
      <View
        style={[
          getCircleStyle(point, edge.x - point.x, `${accent}14`),
          { borderWidth: 1.5, borderColor: `${accent}80` },
        ]}
      />
      <View style={getCircleStyle(point, USER_DOT_RADIUS + PIN_HALO_WIDTH, `${accent}38`)} />
      <View
        style={[
          getCircleStyle(point, USER_DOT_RADIUS + PIN_STROKE_WIDTH, colors.accent),
          styles.disc,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  selected: { zIndex: 1 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: PIN_STROKE_WIDTH,
    borderColor: colors.onImage,
    boxShadow: floatingShadow,
  },
});
