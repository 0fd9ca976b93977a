import * as v from 'valibot';

export const HOUSING_TYPES = ['flat', 'shared_room', 'temporary'] as const;
export const HOUSING_SORTS = ['newest', 'rent', 'pricePerSqm'] as const;

/** The parameters of `GET /housing` that the user sets; an unset filter is undefined. */
export const housingFiltersSchema = v.object({
  type: v.optional(v.picklist(HOUSING_TYPES)),
  maxRentTotal: v.optional(v.number()),
  minSizeSqm: v.optional(v.number()),
  availableBy: v.optional(v.pipe(v.string(), v.isoDate())),
  sort: v.optional(v.picklist(HOUSING_SORTS)),
});

export type HousingFilters = v.InferOutput<typeof housingFiltersSchema>;

/** Matches "1200", "1.200" and "1,200", but not "12,50". */
const WHOLE_NUMBER_PATTERN = /^(\d{1,6}|\d{1,3}[., ]\d{3})$/;

/** Validates a typed limit; empty text yields undefined. */
export const limitInputSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check((text) => text === '' || WHOLE_NUMBER_PATTERN.test(text)),
  v.transform((text) => (text === '' ? undefined : Number(text.replace(/\D/, '')))),
);
