import { getRandomBytesAsync } from 'expo-crypto';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import type { CoreServices } from '../services/core';

const KEYCHAIN_SERVICE = 'app.ridgeward.storage';

/** MMKV takes its AES-256 key as text of at most 32 bytes: 24 in base 64. */
const KEY_BYTES = 24;

/** Encrypted stores, whose key stays in this phone's keychain. */
export async function unlockStorage(): Promise<CoreServices['openStorage']> {
  const saved = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  const encryptionKey = saved ? saved.password : await createKey();

  return id => createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });
}

async function createKey(): Promise<string> {
  const key = btoa(
    String.fromCharCode(...(await getRandomBytesAsync(KEY_BYTES))),
  );
  await setGenericPassword('storage', key, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return key;
}
