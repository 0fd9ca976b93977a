import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextLink(props: TextLinkProps): ReactElement {
  const { label, accessibilityLabel = label, onPress, style } = props;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { alignItems: 'flex-end', justifyContent: 'center' } });
