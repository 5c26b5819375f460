import { updateProfile } from '../../../src/stores/profile';
import { startCycle } from '../../seed/coach';
import { seedMember } from '../../seed/member';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  const member = await seedMember((account, phone) => {
    startCycle(account, phone);
    updateProfile(account, {
      displayName:
        'A demo member whose display name is sixty characters in all',
    });
  });
  await app.start(member);
  await app.tap('Settings');
  await app.picture('settings');

  await app.tap('Reminders');
  await app.page.getByRole('switch').last().click();
  await app.picture('settings-reminders');
  await app.tap('Back');

  await app.tap('About Ridgeward');
  await app.picture('settings-about');
  await app.tap('Back');

  await app.setSignal(false);
  await app.tap('Imperial (mi, lb)');
  await app.tap('Sign out');
  await app.picture('settings-sign-out-offline');
}
