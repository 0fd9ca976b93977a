import * as v from 'valibot';

/** Returns undefined if `json` is not a string, is malformed or does not match `schema`. */
export function parseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: unknown,
): Output | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}

/** Returns the schema of an array that drops its invalid items and keeps the others. */
export function createLenientArraySchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((items) =>
      items.flatMap((item) => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}
