import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { Text } from '../Text';

test.each([
  { fontScale: 0.8, maxScale: undefined, expected: 2 },
  { fontScale: 2, maxScale: undefined, expected: 4 },
  { fontScale: 2, maxScale: 1.3, expected: 2 },
])(
  'two lines become $expected at a text scale of $fontScale limited to $maxScale',
  ({ fontScale, maxScale, expected }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(
      <Text numberOfLines={2} maxFontSizeMultiplier={maxScale}>
        Jazz
      </Text>,
    );

    expect(screen.getByText('Jazz')).toHaveProp('numberOfLines', expected);
  },
);
