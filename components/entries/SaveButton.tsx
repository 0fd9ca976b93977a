import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { IconButton, type IconButtonVariant } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectFavourite } from '@/store/slices/favourites';
import { toggleFavourite } from '@/store/thunks/favourites';
import { type Entry, getEntryKey } from '@/utils/entries';

const PULSE_TIMING = { duration: 120 };

interface SaveButtonProps {
  entry: Entry;
  /** Names the entry for screen readers. */
  title: string;
  variant?: IconButtonVariant;
}

export function SaveButton({ entry, title, variant = 'plain' }: SaveButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const key = getEntryKey(entry.itemType, entry.snapshot.id);
  const isSaved = useAppSelector((state) => selectFavourite(state, key) !== undefined);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleSaved(): void {
    void selectionAsync();
    if (!isSaved)
      scale.set(withSequence(withTiming(1.25, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    dispatch(toggleFavourite(entry));
  }

  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        color={isSaved ? 'favourite' : undefined}
        variant={isSaved && variant === 'overlay' ? 'outlined' : variant}
        accessibilityLabel={t(isSaved ? 'saved.remove' : 'saved.save', { title })}
        onPress={toggleSaved}
      />
    </Animated.View>
  );
}
