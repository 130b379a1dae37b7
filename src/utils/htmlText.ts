import { decode } from 'html-entities';

// Only known tag names count as markup, so that "<kim@example.com>" and "a < b" stay as written.
const BLOCK_TAG_NAMES =
  'p|div|hr|ul|ol|li|h[1-6]|pre|blockquote|center|section|table|thead|tbody|tr';
const OTHER_TAG_NAMES =
  'a|b|i|u|s|br|em|strong|small|sub|sup|span|font|img|code|td|th|html|html-blob|body|meta|wbr|o:p';
const TAG_END = '(?:\\s[^<>]*)?/?>';

const TAG_PATTERN = new RegExp(`</?(?:${BLOCK_TAG_NAMES}|${OTHER_TAG_NAMES})${TAG_END}`, 'gi');
const INVISIBLE_PATTERN =
  /<(head|style|script)\b[^<>]*>[\s\S]*?(<\/\1>|$)|<!--[\s\S]*?(-->|$)|<!doctype[^<>]*>/gi;
// Adjacent block tags, such as "</p><p>", are one line break.
const BLOCK_BOUNDARY_PATTERN = new RegExp(`(?:</?(?:${BLOCK_TAG_NAMES})${TAG_END}\\s*)+`, 'gi');
const LINE_BREAK_PATTERN = new RegExp(`<br${TAG_END}`, 'gi');
const CELL_BOUNDARY_PATTERN = /<\/t[dh]>\s*(?=<t[dh])/gi;

/** Converts HTML to plain text. Text without an HTML tag is returned unchanged. */
export function convertHtmlToText(text: string): string {
  if (text.search(TAG_PATTERN) === -1) return text;
  const untaggedText = text
    .replace(INVISIBLE_PATTERN, '')
    .replace(CELL_BOUNDARY_PATTERN, ' ')
    .replace(BLOCK_BOUNDARY_PATTERN, '\n')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(TAG_PATTERN, '');
  return decode(untaggedText)
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
