import { seedMember } from '../../seed/member';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await app.start(await seedMember());
  await app.tap('Settings');
  await app.tap('Delete account');
  await app.tap('Delete my account');
  await app.picture('delete-account-errors');

  await app.tap('Anonymize my places');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.picture('delete-account');
  await app.setSignal(false);
  await app.picture('delete-account-offline');

  await app.setSignal(true);
  await app.tap('Delete my account');
  await app.see('Sign in / Create account');
}
