import * as v from 'valibot';

/** Returns undefined if `json` is missing, malformed or does not match `schema`. */
export function parseStoredJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: string | null,
): Output | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}
