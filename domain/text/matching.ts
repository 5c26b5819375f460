import { withActivityWords } from './activityWords';
import { inParts, spellingsOf } from './spellings';

/** So many typed words may be one word of a name: "black rock" finds Blackrock. */
const MOST_JOINED = 3;
/** A shorter word must not stop just after a space, or "lac" would find La Combe. */
const SHORTEST_ACROSS_WORDS = 5;
/** A shorter word must begin a word, or "ice" would find every nice day. */
const SHORTEST_INSIDE_WORDS = 4;

/** A text in the form that a `Matcher` reads. Several can be joined end to end. */
export function searchable(text = ''): string {
  const spellings = text === '' ? [] : spellingsOf(text);
  return spellings.map(words => ` ${inParts(words)} |`).join('');
}

const searchableLabels = new Map<string, string>();

/** The same for a tag, a sport or another text that comes up again and again. */
export function searchableLabel(label = ''): string {
  let known = searchableLabels.get(label);
  if (known === undefined) {
    known = withActivityWords(label).map(searchable).join('');
    searchableLabels.set(label, known);
  }
  return known;
}

export type Matcher = (searchableText: string) => boolean;

/**
 * Tests whether each typed word begins a word of a text, however either is
 * spelled or spaced. Where nothing is typed but punctuation, nothing matches.
 */
export function matcherFor(
  typed: string,
  { isInsideWords = false } = {},
): Matcher {
  const spellings = spellingsOf(typed);
  const patterns = (spellings[0] ?? []).map((_, position) => {
    const forms = spellings.flatMap(words => formsOf(words, position));
    const sources = [...new Set(forms)].map(form =>
      patternOf(form, isInsideWords),
    );
    // A match may not stop short of a sign, since 6a is not 6a+.
    return new RegExp(`(?:${sources.join('|')})(?![+-])`);
  });
  return text =>
    patterns.length > 0 && patterns.every(pattern => pattern.test(text));
}

/** A word by itself, and run together with the words before it. */
function formsOf(words: string[], position: number): string[] {
  const run = words.slice(0, position + 1).slice(-MOST_JOINED);
  return run.map((_, first) => run.slice(first).join(''));
}

function patternOf(word: string, isInsideWords: boolean): string {
  const letters = [...word].map(letter => letter.replace(/[+.]/, '\\$&'));
  const unbroken = letters.join('');
  const spaced = letters.join(' ?');
  const fromWordStart =
    letters.length < SHORTEST_ACROSS_WORDS
      ? ` ${unbroken}| ${spaced} `
      : ` ${spaced}`;
  return isInsideWords && letters.length >= SHORTEST_INSIDE_WORDS
    ? `${unbroken}|${fromWordStart}`
    : fromWordStart;
}
