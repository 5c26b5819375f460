/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/**
 * The accents of Latin, Greek and Cyrillic, and the optional vowel points of
 * Hebrew and Arabic. The marks of other scripts change the word, so they stay.
 */
const ACCENT = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;
const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/u;

/** The text without case or accents. */
export function inPlainLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter);
}

/** The words of a text, without case, accents or punctuation. */
export function foldedWords(text: string): string[] {
  return inPlainLetters(text)
    .split(BETWEEN_WORDS)
    .filter(word => word !== '');
}

/** A form in which "L'Aigle", "l’aigle" and "L Aigle" are the same. */
export function fold(text: string): string {
  return foldedWords(text).join('');
}
