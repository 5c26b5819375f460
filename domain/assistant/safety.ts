import {
  HEALTH_TERMS,
  OTHER_PARTS,
  SIGNS,
  SINGLE_PARTS,
  TRAINING_AIMS,
  TRAINING_TALK,
} from './healthWords';

export const SAFETY_NOTE =
  'Not medical advice. See a clinician if symptoms don’t go away, and call emergency services if they are severe.';

const HEALTH_TERM = new RegExp(anyOf(HEALTH_TERMS));
const BODY_PART = new RegExp(anyOf(SINGLE_PARTS + OTHER_PARTS));
const SIGN = new RegExp(anyOf(SIGNS));
const TRAINING_AIM = new RegExp(anyOf(TRAINING_AIMS));
const TRAINING_PHRASES = new RegExp(anyOf(TRAINING_TALK), 'g');

/** "The ankle", or "my toes". */
const OWN_PART = new RegExp(
  `${anyOf(SINGLE_PARTS)}|\\b(my|his|her|both) (\\w+ )?${anyOf(OTHER_PARTS)}`,
);

/** Where a new thought starts in a message that has no punctuation. */
const NEW_THOUGHT =
  / (?=(?:if|but|because|since|after|while|with an?|what|how|(?<!how )(?:should|can) i)\b)/;

/** Whether a member's English words touch injury, illness or medicine. In doubt, they do. */
export function touchesHealth(text: string): boolean {
  // No list has every sign, so a part that is named for no aim of training counts too.
  const thoughts = clausesOf(text).flatMap(clause => clause.split(NEW_THOUGHT));
  return (
    namesTrouble(text) ||
    thoughts.some(words => OWN_PART.test(words) && !TRAINING_AIM.test(words))
  );
}

/** The stricter check for a coach's words, which name parts of the body all the time. */
export function namesTrouble(text: string): boolean {
  return clausesOf(text).some(
    words =>
      HEALTH_TERM.test(words) || (BODY_PART.test(words) && SIGN.test(words)),
  );
}

function clausesOf(text: string): string[] {
  return text
    .split(/[.,;!?\n]/)
    .map(plainWords)
    .map(withoutTrainingTalk);
}

function plainWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’](ll|s)\b/g, '')
    .replace(/['’]/g, '')
    .replace(/\b(can ?not|could ?no?t|unable to)\b/g, 'cant')
    .replace(/[^a-z0-9]+/g, ' ');
}

/** "Back on track" is training talk, but "my back on the descent" is a back. */
function withoutTrainingTalk(words: string): string {
  return words
    .replace(/\b(my|your|his|her|lower|upper) back\b/g, '$1 spine')
    .replace(TRAINING_PHRASES, '_');
}

/** A pattern for any entry of a list in `healthWords.ts`. */
function anyOf(list: string): string {
  const entries = list
    .trim()
    .replace(/\s+/g, '|')
    .replaceAll('-', ' ')
    .replaceAll('*', '\\w*');
  return `\\b(${entries})\\b`;
}
