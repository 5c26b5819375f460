import '../emulators/environment';
import { auth } from '../../functions/src/firebase';
import { upgradeServerData } from '../../scripts/upgrade/steps';
import { reportPlace } from '../../src/api/reports.api';
import { trainForSummit } from './coach';
import { logMonthsOfHistory } from './logbook';
import { onboard, seedMember, type Story } from './member';
import { makeModerator } from './moderator';
import { seedDemoPlaces } from './places';

export const DEMO_PASSWORD = 'ridgeward';

export const DEMO_MEMBERS: { email: string; who: string; story: Story }[] = [
  { email: 'new@example.com', who: 'a new member', story: () => {} },
  {
    email: 'member@example.com',
    who: 'in mid-cycle, with months of history',
    async story(account, phone) {
      logMonthsOfHistory(account, phone);
      trainForSummit(account, phone);
      // This gives the moderator something to decide.
      await reportPlace(account.server, 'demo-40', 'wrong');
    },
  },
  {
    email: 'moderator@example.com',
    who: 'a moderator',
    async story(account) {
      onboard(account, { displayName: 'Demo moderator' });
      await makeModerator(account.uid);
    },
  },
];

/** Seeds emulators that are empty. Data from an earlier run is brought up to this release. */
export async function seedDemoData(): Promise<void> {
  const { users } = await auth.listUsers(1);
  if (users.length > 0) {
    return upgradeServerData();
  }
  await seedDemoPlaces();
  for (const { email, story } of DEMO_MEMBERS) {
    await seedMember(story, { email, password: DEMO_PASSWORD });
  }
}
