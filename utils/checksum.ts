/** Returns one of `options`, and always the same one for the same `key`. */
export function pickByChecksum<Option>(
  key: string,
  options: readonly Option[],
): Option | undefined {
  const checksum = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return options[checksum % options.length];
}
