/** The list that the pad's Next button walks: a chapter's id, or the missed kanji. */
export const MISSED_LIST = 'missed';

/** The address holds a code point, so that a browser's address bar does not give the kanji away. */
export const toCode = (char: string): string => (char.codePointAt(0) ?? 0).toString(16);

export function writingRoute(
  char: string,
  list?: string,
): { pathname: '/write/[code]'; params: Record<string, string> } {
  return { pathname: '/write/[code]', params: { code: toCode(char), ...(list && { list }) } };
}
