import { accountOf } from '../../dev/seed/member';
import { coreStandIns } from '../../dev/standIns/core';
import { startRuntime } from '../../src/runtime/runtime';
import { afterThisTest } from './cleanUp';

/** The app's stores and sync with nobody signed in, until the test ends. */
export function visitorsPhone(phone = coreStandIns()) {
  const runtime = startRuntime(phone);
  afterThisTest(runtime.stop);
  return { ...runtime, phone };
}

/** The same, signed in and synced. */
export async function membersPhone(login, phone = coreStandIns()) {
  const runtime = visitorsPhone(phone);
  await runtime.membership.signIn(login);
  const account = accountOf(runtime);
  await account.sync.run();
  return { ...runtime, account };
}
