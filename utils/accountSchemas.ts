import * as v from 'valibot';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/constants/memberLimits';

import { countCharacters } from './text';

// Each message is a code under `account.fieldError`, like the codes of the server's field errors.

const email = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('required'),
  // Only the shape: the server decides, and it accepts domains with umlauts.
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'invalid_email'),
);
const currentPassword = v.pipe(v.string(), v.nonEmpty('required'));
const newPassword = v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH, 'password_too_short'));
const displayName = v.pipe(
  v.string(),
  v.trim(),
  v.check((name) => {
    const length = countCharacters(name);
    return length >= MIN_DISPLAY_NAME_LENGTH && length <= MAX_DISPLAY_NAME_LENGTH;
  }, 'display_name_length'),
);
const acceptsTerms = v.pipe(v.boolean(), v.value(true, 'terms_required'));

export const magicLinkSchema = v.object({ email });
export const logInSchema = v.object({ email, password: currentPassword });
export const signUpSchema = v.object({ displayName, email, password: newPassword, acceptsTerms });
export const newMemberSchema = v.object({ displayName, acceptsTerms });
export const profileSchema = v.object({ displayName, homeCityId: v.nullable(v.string()) });
export const passwordChangeSchema = v.object({ currentPassword, newPassword });
export const passwordResetSchema = v.object({ currentPassword: v.string(), newPassword });

/** Ignores case, surrounding whitespace, and an umlaut typed as "oe". */
export function isConfirmationWord(input: string, expectedWord: string): boolean {
  const normalizeWord = (word: string): string =>
    word.trim().normalize().toLowerCase().replace('ö', 'oe');
  return normalizeWord(input) === normalizeWord(expectedWord);
}
