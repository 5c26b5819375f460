const WORD_FAMILIES = [
  ['hike', 'hikes', 'hiking'],
  ['walk', 'walks', 'walking'],
  ['climb', 'climbs', 'climbing'],
  ['boulder', 'boulders', 'bouldering'],
  ['scramble', 'scrambles', 'scrambling'],
  ['run', 'runs', 'running'],
  ['ride', 'rides', 'riding', 'cycling'],
  ['swim', 'swims', 'swimming'],
  ['ski', 'skis', 'skiing'],
  ['camp', 'camps', 'camping'],
  ['bivouac', 'bivouacs', 'bivvy', 'bivy', 'bivi'],
  ['crag', 'crags'],
  ['spot', 'spots'],
  ['session', 'sessions'],
];

/** A label with the other forms of its words, so that "hiking" finds a hike. */
export function withActivityWords(label: string): string[] {
  const words = label.toLowerCase().split(' ');
  const families = WORD_FAMILIES.filter(family =>
    family.some(form => words.includes(form)),
  );
  return [label, ...families.flat()];
}
