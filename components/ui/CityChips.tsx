import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectCities } from '@/store/selectors/cities';
import { selectCityId, setCityId } from '@/store/slices/browse';

import { Chip, ChipRow } from './Chip';

/** How much of the row stays visible to the left of the selected chip. */
const LEADING_WIDTH = 140;

/** Selects the city that all tabs share, and keeps its chip in view. */
export function CityChips(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const rowRef = useRef<ScrollView>(null);
  const selectedCityId = useAppSelector(selectCityId);
  const choices = [{ id: null, name: t('common.allCities') }, ...useAppSelector(selectCities)];

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEADING_WIDTH) });
  }

  return (
    <ChipRow ref={rowRef}>
      {choices.map(({ id, name }) => {
        const chipProps = { label: name, onPress: () => dispatch(setCityId(id)) };
        return id === selectedCityId ? (
          <View key={id} onLayout={scrollToChip}>
            <Chip {...chipProps} icon="map-marker" isSelected />
          </View>
        ) : (
          <Chip key={id} {...chipProps} />
        );
      })}
    </ChipRow>
  );
}
