import { de } from '@/constants/locales/de';
import type { ApiError } from '@/store/api/generated';

import type { TranslationKey } from './translation';

function hasKey<Catalog extends object>(
  catalog: Catalog,
  key: string,
): key is keyof Catalog & string {
  return Object.hasOwn(catalog, key);
}

/** `code` comes from the server or from a form's schema. */
export function getFieldErrorKey(code: string): TranslationKey {
  return `account.fieldError.${hasKey(de.account.fieldError, code) ? code : 'invalid'}`;
}

export function getRequestErrorKey(error: ApiError | null): TranslationKey {
  const fieldCode = error?.fields[0]?.code;
  if (fieldCode !== undefined) return getFieldErrorKey(fieldCode);
  const code = error?.code ?? '';
  return hasKey(de.account.error, code) ? `account.error.${code}` : 'common.error.serverMessage';
}
