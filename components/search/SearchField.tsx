import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_QUERY_LENGTH } from '@/constants/search';
import {
  fonts,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
} from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        ref={inputRef}
        value={text}
        accessibilityLabel={t('search.inputLabel')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel={t('search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
