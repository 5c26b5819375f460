export function useKeepDiscoverySession(): void {
  // UNBUILT
}
