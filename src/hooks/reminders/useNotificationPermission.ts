import { useCallback, useEffect, useState } from 'react';
import { useOnForeground } from '../app/useOnForeground';
import { useServices } from '../app/useServices';

/** Follows the permission, which the user can change in the phone's settings. */
export function useNotificationPermission(): {
  isAllowed: boolean;
  arePunctual: boolean;
  request: () => Promise<boolean>;
} {
  const { notifications } = useServices();
  const [isAllowed, setIsAllowed] = useState(true);
  const [arePunctual, setArePunctual] = useState(true);

  const check = useCallback(() => {
    notifications.isAllowed().then(setIsAllowed);
    notifications.arePunctual().then(setArePunctual);
  }, [notifications]);
  useEffect(check, [check]);
  useOnForeground(check);

  async function request(): Promise<boolean> {
    const isGranted = await notifications.requestPermission();
    setIsAllowed(isGranted);
    return isGranted;
  }

  return { isAllowed, arePunctual, request };
}
