import { standInCompletion } from '../../dev/languageModel/replies';
import { askAssistant } from '../../functions/src/assistant';
import { aConsentingMember, aQuestion, setUsage } from '../support/assistant';
import { storedRecords } from '../support/backstage';
import { aProvider, runAs } from '../support/languageModel';
import { membersPhone } from '../support/phones';

let provider;
let member;
beforeEach(async () => {
  provider = await aProvider();
  member = await aConsentingMember();
});

function ask(fields?) {
  return runAs(member, askAssistant, aQuestion(fields));
}

it('lets no more than 30 of 40 messages sent at once reach the model', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 40 }, () => ask()),
  );

  const codes = outcomes.flatMap(outcome => outcome.reason?.code ?? []);
  expect(provider.requests).toHaveLength(30);
  expect(codes).toEqual(Array(10).fill('resource-exhausted'));
});

it('gives the last message to one of two instances that want it', async () => {
  await setUsage(member, 'messages', { used: 29 });
  const { server } = await membersPhone(member);

  // The emulator starts a process for each call that it has under way.
  await Promise.allSettled([
    server.call('askAssistant', aQuestion()),
    server.call('askAssistant', aQuestion()),
  ]);

  expect(await storedRecords(member, 'usage')).toMatchObject([{ used: 30 }]);
});

it('gives no more messages to a phone in another time zone', async () => {
  await setUsage(member, 'messages', { used: 30 });

  await expect(ask({ timeZone: 'Pacific/Kiritimati' })).rejects.toThrow(
    'You’ve used today’s 30 messages.',
  );
});

it('starts counting again after the reset', async () => {
  await setUsage(member, 'messages', { used: 30, resetsAt: Date.now() - 1 });

  expect((await ask()).usage.used).toBe(1);
});

it('gives back the message of a function that was killed', async () => {
  const holds = { killed: Date.now() - 1 };
  await setUsage(member, 'messages', { used: 29, holds });

  expect((await ask()).usage.used).toBe(30);
});

it('stops a member whose requests keep failing', async () => {
  await setUsage(member, 'messages', { used: 0, tries: 150 });

  await expect(ask()).rejects.toThrow('Too many requests have failed');
});

it('answers a retry with the first reply, at no cost', async () => {
  await setUsage(member, 'messages', { used: 29 });
  const first = await ask({ id: 'once' });

  expect(await ask({ id: 'once' })).toEqual(first);
  expect(provider.requests).toHaveLength(1);
});

it('gives one reply when a retry overtakes the first try', async () => {
  let retry;
  provider.respond = async (request, response) => {
    retry = await ask({ id: 'once' }).catch(error => error);
    response.json(standInCompletion(request));
  };

  await ask({ id: 'once' });

  expect(retry.message).toContain('still working on this');
  expect(await storedRecords(member, 'chatMessages')).toHaveLength(2);
});
