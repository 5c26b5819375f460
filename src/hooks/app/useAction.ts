import { useRef, useState } from 'react';
import { useFeedback } from './useFeedback';

export type Action = () => unknown;

/**
 * Runs what a control does. While an asynchronous action is under way, more
 * taps are ignored. If it throws, the user is told.
 */
export function useAction(action: Action): {
  run: () => Promise<void>;
  isRunning: boolean;
} {
  const feedback = useFeedback();
  // State alone would let two taps in one frame both through.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    try {
      const result = action();
      if (result instanceof Object && 'then' in result) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      feedback.failed(error);
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return { run, isRunning };
}
