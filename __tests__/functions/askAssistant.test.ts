import { startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { SAFETY_NOTE } from '../../domain/assistant/safety';
import { askAssistant } from '../../functions/src/assistant';
import { aConsentingMember, aQuestion, logRun } from '../support/assistant';
import { storedRecords } from '../support/backstage';
import { aProvider, runAs } from '../support/languageModel';

let provider;
beforeEach(async () => {
  provider = await aProvider();
});

async function replyTo(member, fields?) {
  const { messages } = await runAs(member, askAssistant, aQuestion(fields));
  return messages[1];
}

describe('who may ask', () => {
  it('refuses a visitor', async () => {
    await expect(replyTo(undefined)).rejects.toThrow('Sign in');
  });

  it('sends nothing for a member who has not agreed', async () => {
    await expect(replyTo(await seedMember())).rejects.toThrow('Agree to share');

    expect(provider.requests).toEqual([]);
  });

  it('gives nothing of one member to another who uses the same ids', async () => {
    const owner = await aConsentingMember(account => logRun(account));
    await replyTo(owner, { id: 'same', text: 'A private question' });

    await replyTo(await aConsentingMember(), { id: 'same', uid: owner.uid });

    expect(provider.lastData()).toMatchObject({
      conversation: [],
      sessions: [],
    });
  });

  it.each([
    ['blank text', { text: '  ' }, 'Type a message'],
    ['text past the limit', { text: 'a'.repeat(2001) }, '2,000 characters'],
    ['text that is an object', { text: { a: 1 } }, 'not in the expected form'],
    ['an id with a path in it', { id: 'a/b' }, 'id isn’t valid'],
    ['a very long id', { conversationId: 'a'.repeat(5000) }, 'id isn’t valid'],
    ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'time zone'],
  ])('refuses %s', async (_what, fields, message) => {
    const member = await aConsentingMember();

    await expect(replyTo(member, fields)).rejects.toThrow(message);
  });
});

describe('the safety note', () => {
  it.each([
    ['the question', 'My elbow aches.', { text: 'Take a day off.' }],
    ['a broken ankle', 'I think my ankle is broken', { text: 'Stop.' }],
    ['a fall', 'I fell and hit my head', { text: 'Stop.' }],
    [
      'a tight chest',
      'My chest feels tight and I can’t breathe',
      { text: 'Stop.' },
    ],
    ['the reply', 'Any tips?', { text: 'Ibuprofen can mask it.' }],
    [
      'the model’s own mark',
      'J’ai mal.',
      { text: 'Non.', touchesHealth: true },
    ],
  ])('is added because of %s', async (_why, text, reply) => {
    provider.answerWith(reply);

    const { safetyNote } = await replyTo(await aConsentingMember(), { text });

    expect(safetyNote).toBe(SAFETY_NOTE);
  });

  it('is left off other replies', async () => {
    const reply = await replyTo(await aConsentingMember());

    expect(reply).not.toHaveProperty('safetyNote');
  });
});

describe('a proposal', () => {
  function propose(intensityPercent) {
    const proposal = { intensityPercent, note: 'You sound tired.' };
    provider.answerWith({ text: 'Ease off.', proposal });
  }

  it('is tied to the open cycle', async () => {
    const member = await aConsentingMember(startCycle);
    const [cycle] = await storedRecords(member, 'cycles');
    propose(90);

    const reply = await replyTo(member);

    expect(reply.proposal).toEqual({
      id: reply.id,
      cycleId: cycle.id,
      previousFactor: 1,
      intensityFactor: 0.9,
      note: 'You sound tired.',
    });
  });

  it('is dropped when there is no cycle', async () => {
    propose(90);

    const reply = await replyTo(await aConsentingMember());

    expect(reply).not.toHaveProperty('proposal');
  });

  it('is dropped when it would change nothing', async () => {
    propose(100);

    const reply = await replyTo(await aConsentingMember(startCycle));

    expect(reply).not.toHaveProperty('proposal');
  });
});
