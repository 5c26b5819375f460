import { collection, getDocs, limit, query } from 'firebase/firestore/lite';
import { exhaustAllowance } from '../../dev/seed/allowance';
import { eraseData } from '../../functions/src/account/deletion';
import { collectExport } from '../../functions/src/account/export';
import { readUsage } from '../../functions/src/allowance';
import {
  askAssistant,
  listReportedReplies,
  reportReply,
  reviewReportedReply,
} from '../../functions/src/assistant';
import { deleteReplyReportsOf } from '../../functions/src/assistant/replyReports';
import { aConsentingMember, aQuestion } from '../support/assistant';
import { aCaller, suspend } from '../support/callers';
import { aProvider, runAs } from '../support/languageModel';
import { membersPhone, visitorsPhone } from '../support/phones';

const REPORT = { replyId: 'question-reply', reason: 'unsafe' };

let moderator;
beforeAll(async () => {
  moderator = await aCaller('a moderator');
});

let owner;
let text;
beforeEach(async () => {
  text = `Skip the rope. ${crypto.randomUUID()}`;
  (await aProvider()).answerWith({ text });
  owner = await aConsentingMember();
  await runAs(owner, askAssistant, aQuestion({ id: 'question' }));
});
afterEach(() => deleteReplyReportsOf(owner.uid));

async function queued() {
  const replies = await runAs(moderator, listReportedReplies);
  return replies.filter(reply => reply.text === text);
}

describe('reporting a reply', () => {
  it('shows moderators the reply, and neither its question nor its member', async () => {
    await runAs(owner, reportReply, { ...REPORT, text: 'Words of my own' });

    expect(await queued()).toEqual([
      {
        id: expect.not.stringContaining(owner.uid),
        text,
        reason: 'unsafe',
        createdAt: expect.any(Number),
      },
    ]);
  });

  it('counts once when it is repeated', async () => {
    await Promise.all([
      runAs(owner, reportReply, REPORT),
      runAs(owner, reportReply, REPORT),
    ]);

    expect(await queued()).toHaveLength(1);
    expect(await readUsage(owner.uid, 'reports')).toMatchObject({ used: 1 });
  });

  it('is refused past the daily limit', async () => {
    await exhaustAllowance(owner.uid, 'reports');

    await expect(runAs(owner, reportReply, REPORT)).rejects.toThrow(
      'today’s 10 reports',
    );
  });

  it('is refused while its member is suspended', async () => {
    await suspend(owner);

    await expect(runAs(owner, reportReply, REPORT)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it.each([
    ['a visitor', 'unauthenticated'],
    ['another member', 'not-found'],
    ['a moderator', 'not-found'],
  ])('is refused for %s', async (who, code) => {
    await expect(
      runAs(await aCaller(who), reportReply, REPORT),
    ).rejects.toMatchObject({ code });
  });

  it.each([
    ['the member’s own question', { replyId: 'question' }, 'not-found'],
    ['an id with a path in it', { replyId: 'a/b' }, 'invalid-argument'],
    ['an unknown reason', { reason: 'dull' }, 'invalid-argument'],
  ])('does not take %s', async (_what, fields, code) => {
    await expect(
      runAs(owner, reportReply, { ...REPORT, ...fields }),
    ).rejects.toMatchObject({ code });
  });
});

describe('a reported reply', () => {
  let id;
  beforeEach(async () => {
    await runAs(owner, reportReply, REPORT);
    [{ id }] = await queued();
  });

  it('leaves the queue once it is reviewed', async () => {
    await runAs(moderator, reviewReportedReply, { id });

    expect(await queued()).toEqual([]);
  });

  it('is already decided for a second moderator', async () => {
    await runAs(moderator, reviewReportedReply, { id });

    await expect(runAs(moderator, reviewReportedReply, { id })).rejects.toThrow(
      'Already decided',
    );
  });

  it('is in its member’s export', async () => {
    const { replyReports } = await collectExport(owner.uid);

    expect(replyReports).toMatchObject([{ text, reason: 'unsafe' }]);
  });

  it('is erased with its member’s account', async () => {
    await eraseData(owner.uid, 'delete');

    expect(await queued()).toEqual([]);
  });

  describe.each([
    ['listed', listReportedReplies],
    ['reviewed', reviewReportedReply],
  ])('cannot be %s', (_done, callable) => {
    it.each([
      ['a visitor', 'Sign in'],
      ['another member', 'Only moderators'],
      ['a suspended member', 'Only moderators'],
    ])('by %s', async (who, words) => {
      await expect(runAs(await aCaller(who), callable, { id })).rejects.toThrow(
        words,
      );
    });

    it('by its own member', async () => {
      await expect(runAs(owner, callable, { id })).rejects.toThrow(
        'Only moderators',
      );
    });
  });

  it.each([
    ['a visitor', () => visitorsPhone()],
    ['its own member', () => membersPhone(owner)],
    ['a moderator', () => membersPhone(moderator)],
  ])('cannot be read from the database by %s', async (_who, openPhone) => {
    const { server } = await openPhone();

    await expect(
      getDocs(query(collection(server.db, 'replyReports'), limit(1))),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
