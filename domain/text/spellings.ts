import { inPlainLetters } from './fold';

/** Unicode counts these as letters or marks, but nobody types them: Hawaiʻi's ʻokina. */
const UNTYPED = /[\u02b9-\u02bf]|[\ufe00-\ufe0f]|\u00ad/g;
const MINUS = /[\u2010-\u2013\u2212]/g;

/** Most text is, and then there are no accents to spend time on. */
const IS_ASCII = /^[\n -~]*$/;

/** A grade with its sign or point, such as 6a+, PD- or 5.9; a run of letters; or one symbol. */
const WORD =
  /(?:(?:5\.|[a-z]*)\d+[a-d]?|[pate]?d|[wzsa]?s|f|abo|[ivx]+)(?:\+|-(?![\p{L}\p{N}]))|5\.\d+[a-d]?|[\p{L}\p{N}\p{M}]+|(?!°)\p{So}/gu;

/** How people write these letters on a keyboard that lacks them. */
const TWO_LETTER_FORMS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};
const HAS_TWO_LETTER_FORM = /[äöüøå]/gi;

const LONG_FORMS = new Map([
  ['st', ['saint', 'sankt']],
  ['ste', ['sainte']],
  ['mt', ['mount', 'mont', 'monte']],
  ['mtn', ['mountain']],
  ['ft', ['fort']],
]);
const MOST_LONG_FORMS = 3;

/** A letter of Thai, Lao, Korean, Japanese or Chinese, whose names have no spaces. */
const UNSPACED_LETTER =
  /[\u0e01-\u0edf\u1100-\u1112\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]/g;
const COMPOUND_ENDING = /\B(?:hue?tte|hytt[ae]|biwak|horn|spitze|joch)\b/g;

/** The words of a name. Unlike punctuation, a grade's sign and a symbol count. */
export function nameWords(text: string): string[] {
  const plain = inPlainLetters(text).replace(UNTYPED, '').replace(MINUS, '-');
  return plain.match(WORD) ?? [];
}

/** The same for "L'Aigle" and "l aigle", but not for "6a+" and "6a", or ⛺ and 💧. */
export function plainName(text: string): string {
  return nameWords(text).join('');
}

/**
 * The words of a name in each way of writing it, the plainest first: Mönch is
 * also "moench", and Mt is also "mount". All have the same number of words.
 */
export function spellingsOf(text: string): string[][] {
  if (IS_ASCII.test(text)) {
    return withLongForms(text.toLowerCase().match(WORD) ?? []);
  }
  const composed = text.normalize('NFC');
  const spelledOut = composed.replace(
    HAS_TWO_LETTER_FORM,
    letter => TWO_LETTER_FORMS[letter.toLowerCase()] ?? letter,
  );
  const plain = withLongForms(nameWords(composed));
  return spelledOut === composed
    ? plain
    : [...plain, ...withLongForms(nameWords(spelledOut))];
}

function withLongForms(words: string[]): string[][] {
  if (!words.some(word => LONG_FORMS.has(word))) {
    return [words];
  }
  const longer = Array.from({ length: MOST_LONG_FORMS }, (_, choice) =>
    words.map(word => {
      const forms = LONG_FORMS.get(word) ?? [];
      return forms[choice] ?? forms[0] ?? word;
    }),
  );
  return [words, ...longer];
}

/** Puts a space wherever a search may begin: "hornli hutte", "北 穂 高 岳". */
export function inParts(words: readonly string[]): string {
  return words
    .join(' ')
    .replace(COMPOUND_ENDING, ' $&')
    .replace(UNSPACED_LETTER, ' $&')
    .replace(/ {2}/g, ' ')
    .trim();
}

/** The name run together from each part on: "blackrock", "rock". */
export function tailsOf(words: readonly string[]): string[] {
  const parts = inParts(words).split(' ');
  return parts.map((_, first) => parts.slice(first).join(''));
}

/** Two texts are one name if they have one of these in common. */
export function wholeNames(text: string): string[] {
  return [...new Set(spellingsOf(text).map(words => words.join('')))];
}
