import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Unsubscribe } from '../services/core';

export function keepAwake(): Unsubscribe {
  const tag = randomUUID();
  const activated = activateKeepAwakeAsync(tag);
  return () => {
    activated.then(() => deactivateKeepAwake(tag));
  };
}
