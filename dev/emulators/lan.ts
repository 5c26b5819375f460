import { readFileSync, writeFileSync } from 'node:fs';
import { LOCALHOST } from './connection';

const LAN_CONFIG = 'firebase.lan.json';

/**
 * Opens the emulators to the local network, for a real iPhone. They have no
 * passwords, so by default only this computer can reach them.
 */
export function flagsForLan(): string[] {
  const config = readFileSync('firebase.json', 'utf8');
  writeFileSync(LAN_CONFIG, config.replaceAll(LOCALHOST, '0.0.0.0'));
  return [`--config=${LAN_CONFIG}`];
}
