export function useSingleOpenCycle(): void {
  // UNBUILT
}
