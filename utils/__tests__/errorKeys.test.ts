import { getFieldErrorKey, getRequestErrorKey } from '../errorKeys';

test('an unknown field error code gets the general message', () => {
  expect(getFieldErrorKey('constructor')).toBe('account.fieldError.invalid');
});

test('a reply without an API error gets the server message', () => {
  expect(getRequestErrorKey(null)).toBe('common.error.serverMessage');
});
