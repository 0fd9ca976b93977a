export function createFakeStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    multiGet: async (keys: readonly string[]) =>
      keys.map((key): [string, string | null] => [key, values.get(key) ?? null]),
    multiSet: async (pairs: readonly (readonly [string, string])[]) =>
      pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
  };
}
