import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Returns the first `maxLength` graphemes of `text`, without reading the rest. */
export function truncateGraphemes(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (graphemeCount === maxLength) return text.slice(0, index);
    graphemeCount += 1;
  }
  return text;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return truncateGraphemes(text, maxLength).length === text.length;
}

/** Returns the first line that is not blank, trimmed. */
export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trimEnd() ?? '';
}

/** Removes NUL, at which SQLite ends a string, and converts every line ending to LF. */
export function normalizeMultilineText(text: string): string {
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\n+/g, ' ').trim();
}

/** Folds case, accents and character width, so that "cafe" matches "Café". */
export function normalizeForSearch(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      // Vietnamese đ has no decomposition, and the iOS keyboard types a typographic apostrophe.
      .replaceAll('đ', 'd')
      .replaceAll('’', "'")
      .trim()
  );
}
