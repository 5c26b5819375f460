/** The ratings of perceived exertion, 1 to 10. */
export const EFFORT_WORDS = [
  'Very easy',
  'Easy',
  'Light',
  'Comfortable',
  'Moderate',
  'Fairly hard',
  'Hard',
  'Very hard',
  'Near my limit',
  'All out',
];

export function effortWord(rpe: number): string {
  return EFFORT_WORDS[rpe - 1] ?? '';
}
