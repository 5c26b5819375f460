export async function startLanguageModel(): Promise<() => void> {
  return () => {}; // UNBUILT
}
