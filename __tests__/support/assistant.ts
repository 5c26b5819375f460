import { doc, setDoc } from 'firebase/firestore/lite';
import { onboard, seedMember } from '../../dev/seed/member';
import { nextReset } from '../../domain/allowance';
import { agreeToAssistant } from '../../src/stores/consent';
import { backstage } from './backstage';
import { aSession } from './logbook';

/** A member who has agreed to what the assistant is sent. */
export function aConsentingMember(story?) {
  return seedMember(async (account, phone) => {
    onboard(account);
    await story?.(account, phone);
    agreeToAssistant(account);
  });
}

export function logRun({ records, now }, fields = {}) {
  const run = { type: 'run', startedAt: now(), durationMin: 50 };
  records.save('sessions', aSession({ ...run, ...fields }));
}

export function setUsage({ uid }, kind, usage) {
  return setDoc(doc(backstage, 'users', uid, 'usage', kind), {
    resetsAt: nextReset(Date.now()),
    ...usage,
  });
}

/** What `askAssistant` takes. */
export function aQuestion(fields = {}) {
  return {
    id: crypto.randomUUID(),
    conversationId: 'first',
    text: 'How long should I rest?',
    timeZone: 'Europe/Paris',
    ...fields,
  };
}
