import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from './useServices';

/**
 * Asks before a screen with typed work is left. Call the function that it
 * returns once the work is saved, and leaving no longer asks.
 */
export function useDiscardGuard(hasTypedWork: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useServices();
  const isSaved = useRef(false);

  usePreventRemove(hasTypedWork, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
