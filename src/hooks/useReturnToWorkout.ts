export function useReturnToWorkout(): void {
  // UNBUILT
}
