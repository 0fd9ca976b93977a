import { I18n } from 'i18n-js';

import { de } from '@/constants/locales/de';
import { en } from '@/constants/locales/en';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

type Message = string | { one: string; other: string };
type MessagePath<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Catalog[Key]>}`;
}[keyof Catalog & string];

export type TranslationKey = MessagePath<typeof de>;
export type TranslationValues = Record<string, string | number>;

export interface Translator {
  language: Language;
  t: (key: TranslationKey, values?: TranslationValues) => string;
  /** Formats with digit grouping and at most `maxFractionDigits` decimals. */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** Formats an amount in euros; whole amounts have no decimals. */
  formatEuro: (amount: number) => string;
}

const catalogs = { de, en };

function createTranslator(language: Language): Translator {
  const i18n = new I18n(catalogs, { locale: language });
  const { separator, delimiter, euroFormat } = catalogs[language].common.number;
  return {
    language,
    t: (key, values) => i18n.t(key, values),
    formatNumber: (value, maxFractionDigits = 1) =>
      i18n.numberToRounded(value, {
        separator,
        delimiter,
        precision: maxFractionDigits,
        stripInsignificantZeros: true,
      }),
    formatEuro: (amount) =>
      i18n.numberToCurrency(amount, {
        separator,
        delimiter,
        unit: '€',
        format: euroFormat,
        precision: Number.isInteger(amount) ? 0 : 2,
      }),
  };
}

export const translators: Record<Language, Translator> = {
  de: createTranslator('de'),
  en: createTranslator('en'),
};
