const OTHER_FORMS = new Map([
  ['hike', 'hikes hiking'],
  ['climb', 'climbs climbing'],
  ['boulder', 'boulders bouldering'],
  ['run', 'runs running'],
  ['ride', 'rides riding cycling'],
  ['swim', 'swims swimming'],
  ['bivouac', 'bivouacs bivvy bivy'],
]);

/** A label with the other words for its activity, so that "hiking" finds a hike. */
export function withActivityWords(label: string): string[] {
  const forms = OTHER_FORMS.get(label.toLowerCase());
  return forms ? [label, forms] : [label];
}
