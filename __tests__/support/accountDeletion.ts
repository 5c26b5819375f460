import { tap, type } from './app';

/** From Home. */
export async function askToDeleteAccount(choice, word = 'DELETE') {
  await tap('Settings');
  await tap('Delete account');
  await tap(choice);
  await type('Type DELETE to confirm', word);
  await tap('Delete my account');
}
