import { render, screen } from '@testing-library/react-native';

import { Card } from '../Card';

test('with fillsHeight, both iOS layers of a card grow', () => {
  render(<Card fillsHeight>{null}</Card>);

  expect(screen.getByTestId('card-container-outer-layer')).toHaveStyle({ flexGrow: 1 });
  expect(screen.getByTestId('card-container')).toHaveStyle({ flex: 1 });
});
