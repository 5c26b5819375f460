import { makeModerator } from '../../dev/seed/moderator';
import { setSuspended } from '../../functions/src/places/suspensions';
import { aConsentingMember } from './assistant';
import { runAs } from './languageModel';

const CALLERS = {
  'a visitor': async () => undefined,
  'another member': () => aConsentingMember(),
  'a suspended member': async () => suspend(await aConsentingMember()),
  'a moderator': async () => {
    const member = await aConsentingMember();
    await makeModerator(member.uid);
    return { ...member, isModerator: true };
  },
};

/** Someone to give to `runAs`. */
export function aCaller(who) {
  return CALLERS[who]();
}

export async function suspend(member) {
  const change = { memberId: member.uid, isSuspended: true };
  await runAs(await aCaller('a moderator'), setSuspended, change);
  return member;
}
