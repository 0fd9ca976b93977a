/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts as the server does: code points, without surrounding whitespace. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
