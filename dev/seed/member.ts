import type { Credentials } from '../../domain/profile/credentials';
import { HEALTH_QUESTIONS } from '../../domain/profile/healthCheck';
import type { ProfileDetails } from '../../domain/profile/profile';
import { startRuntime, type Runtime } from '../../src/runtime/runtime';
import type { Account } from '../../src/stores/account';
import { saveHealthCheck, saveProfileDetails } from '../../src/stores/profile';
import { coreStandIns, type CoreStandIns } from '../standIns/core';

export const DEMO_PROFILE: ProfileDetails = {
  displayName: 'Demo member',
  birthYear: 1992,
  sports: ['mountaineering', 'climbing', 'hiking'],
  goal: 'First alpine ridge',
  goalSport: 'mountaineering',
};

/** What a member did, acted out through the app's own stores. */
export type Story = (account: Account, phone: CoreStandIns) => unknown;

export interface SeededMember extends Credentials {
  uid: string;
}

export function unusedLogin(): Credentials {
  return {
    email: `demo-${crypto.randomUUID().slice(0, 8)}@example.com`,
    password: 'ridgeward',
  };
}

export function accountOf(runtime: Runtime): Account {
  const { account } = runtime.membership.state.getState();
  if (!account) {
    throw new Error('Nobody is signed in on this phone.');
  }
  return account;
}

/** Fills in the profile, and answers "no" to the whole health check. */
export function onboard(
  account: Account,
  profile: Partial<ProfileDetails> = {},
): void {
  saveProfileDetails(account, { ...DEMO_PROFILE, ...profile });
  saveHealthCheck(account, { answers: HEALTH_QUESTIONS.map(() => false) });
}

/** Creates an account on the emulators, acts out its story and syncs it. */
export async function seedMember(
  story: Story = account => onboard(account),
  login = unusedLogin(),
): Promise<SeededMember> {
  const phone = coreStandIns();
  const runtime = startRuntime(phone);
  try {
    await runtime.membership.createAccount(login);
    const account = accountOf(runtime);
    await story(account, phone);
    const { unsent } = await account.sync.run();
    if (unsent > 0) {
      throw new Error(`The server did not take ${unsent} seeded records.`);
    }
    return { ...login, uid: account.uid };
  } finally {
    runtime.stop();
  }
}
