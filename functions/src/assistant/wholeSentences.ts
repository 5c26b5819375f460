/** As many of the first sentences as fit. It is empty if not even one does. */
export function wholeSentences(text: string, maxLength: number): string {
  const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });
  // A line break would count as the end of a sentence.
  const paragraph = text.replace(/\s+/g, ' ');
  let kept = '';
  for (const { segment } of sentences.segment(paragraph)) {
    if ((kept + segment).trim().length > maxLength) {
      break;
    }
    kept += segment;
  }
  return kept.trim();
}
