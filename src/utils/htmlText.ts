import { decode } from 'html-entities';

// Only known tag names count as markup, so that "<kim@example.com>" and "a < b" stay as written.
const TAG_NAMES =
  'a|b|i|u|s|p|br|hr|em|strong|span|div|font|ul|ol|li|h[1-6]|img|pre|code|blockquote|table|thead|tbody|tr|td|th|html|html-blob|body|meta|wbr';
const TAG_PATTERN = new RegExp(`</?(?:${TAG_NAMES})(?:\\s[^<>]*)?/?>`, 'gi');
const INVISIBLE_PATTERN =
  /<(head|style|script)\b[^<>]*>[\s\S]*?(<\/\1>|$)|<!--[\s\S]*?(-->|$)|<!doctype[^<>]*>/gi;
const LINE_BREAK_PATTERN = /<(?:br|hr)\s*\/?>|<\/(?:p|div|li|tr|h[1-6]|blockquote)>/gi;

/** Converts HTML to plain text. Text without an HTML tag is returned unchanged. */
export function convertHtmlToText(text: string): string {
  if (text.search(TAG_PATTERN) === -1) return text;
  const untaggedText = text
    .replace(INVISIBLE_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(TAG_PATTERN, '');
  return decode(untaggedText).replace(/\n{3,}/g, '\n\n');
}
