import { isConfirmationWord } from '../accountSchemas';
import { getInitials } from '../avatars';
import { getFieldErrorKey, getRequestErrorKey } from '../errorKeys';

test.each([
  ['Isarspatz', 'IS'],
  ['anna-lena özdemir', 'AL'],
  ['🥨 Özlem', 'ÖZ'],
  ['🥨🥨', '?'],
])('the initials of %s are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each(['LÖSCHEN', ' löschen ', 'LOESCHEN', 'lo\u0308schen'])(
  '"%s" confirms a deletion',
  (input) => {
    expect(isConfirmationWord(input, 'LÖSCHEN')).toBe(true);
  },
);

test('an unknown field error code gets the general message', () => {
  expect(getFieldErrorKey('constructor')).toBe('account.fieldError.invalid');
});

test('a reply without an API error gets the server message', () => {
  expect(getRequestErrorKey(null)).toBe('common.error.serverMessage');
});
