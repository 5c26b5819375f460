export function useReturnToPlace(): void {
  // UNBUILT
}
