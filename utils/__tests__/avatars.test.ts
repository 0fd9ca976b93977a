import { getInitials } from '../avatars';

test.each([
  ['Isarspatz', 'IS'],
  ['anna-lena özdemir', 'AL'],
  ['🥨 Özlem', 'ÖZ'],
  ['🥨🥨', '?'],
])('the initials of %s are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
