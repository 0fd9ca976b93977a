import { de } from '@/constants/locales/de';
import { en } from '@/constants/locales/en';

import { translators } from '../translation';

function listPlaceholders(catalog: object, path = ''): string[] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/%\{\w+\}/g) ?? []).map((name) => `${path}${key} ${name}`)
      : listPlaceholders(value, `${path}${key}.`),
  );
}

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(en).sort()).toEqual(listPlaceholders(de).sort());
});

test.each(['<b>Rock & Roll</b>', '$& and $1', '%{title}'])(
  'the value %j is inserted as it is',
  (title) => {
    expect(translators.en.t('saved.save', { title })).toBe(`Save: ${title}`);
  },
);

test('amounts are grouped in the style of each language', () => {
  expect([translators.de.formatEuro(1140), translators.en.formatEuro(1140.5)]).toEqual([
    '1.140\u00A0€',
    '€1,140.50',
  ]);
});
