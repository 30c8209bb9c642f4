// Keyboards and the clipboard produce several encodings of text that looks the same.

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Soft hyphen, zero-width space, word joiner, byte order mark and the controls except \t and \n. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u2060\uFEFF\0-\x08\x0E-\x1F\x7F-\x9F]/g;
/** Joiners, direction marks and blank fillers carry meaning only between visible characters. */
const BLANK_CHARACTER =
  '[\\s\\u200C-\\u200F\\u202A-\\u202E\\u2066-\\u2069\\u061C\\u2800\\u3164\\uFFA0]';
const BLANK_EDGES = new RegExp(`^(${BLANK_CHARACTER}|\\uFE0F)+|${BLANK_CHARACTER}+$`, 'g');

/** Returns text in NFC, with "\n" line breaks and without invisible or surrounding characters. */
export function normalizeText(text) {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(BLANK_EDGES, '')
    .normalize('NFC');
}

/** Like normalizeText, and replaces each run of whitespace or line breaks with one space. */
export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}

export function isSameLabel(firstLabel, secondLabel) {
  return normalizeLine(firstLabel).toLowerCase() === normalizeLine(secondLabel).toLowerCase();
}
