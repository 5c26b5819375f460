import { useEffect, useEffectEvent } from 'react';
import type { Sound } from '../../services/phone';
import { useRuntime } from '../app/useRuntime';
import { useServices } from '../app/useServices';
import { useStoredValue } from '../app/useStoredValue';

export function useIsMuted(): [boolean, (isMuted: boolean) => void] {
  const [isMuted = false, setIsMuted] = useStoredValue(
    useRuntime().phoneStorage,
    'cues/isMuted',
  );
  return [isMuted, setIsMuted];
}

/** Plays the sound, with a haptic, once for each new `moment`. */
export function useCue(
  sound: Sound | undefined,
  moment: string | number,
): void {
  const { playSound, vibrate } = useServices();
  const [isMuted] = useIsMuted();

  const play = useEffectEvent(() => {
    if (sound && !isMuted) {
      playSound(sound);
      vibrate(sound === 'tick' ? 'tick' : 'impact');
    }
  });
  useEffect(() => play(), [moment]);
}

const COUNTED_SECONDS = 3;

/** Ticks through the last seconds of a countdown. */
export function useCountdownCue(secondsLeft: number): void {
  const isCounted = secondsLeft > 0 && secondsLeft <= COUNTED_SECONDS;
  useCue(isCounted ? 'tick' : undefined, secondsLeft);
}
