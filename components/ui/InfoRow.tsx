import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { joinParts } from '@/utils/text';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface InfoRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle?: string;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** Names what `onPress` does; a chevron shows without it. */
  actionLabel?: string;
  /** A control on the right of a row without `onPress`. */
  children?: ReactNode;
}

/** A row of a card: icon tile, title, subtitle, and an action or a control. */
export function InfoRow({
  icon,
  color,
  title,
  subtitle,
  onPress,
  actionLabel,
  children,
}: InfoRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} color={color} />
      <View accessible={!onPress} style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {children}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={joinParts([title, subtitle, actionLabel])}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {actionLabel === undefined ? (
        <Icon name="chevron-right" color="secondaryText" />
      ) : (
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
