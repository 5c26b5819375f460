import { removeSummary, writeSummary } from '../../functions/src/assistant';
import { aConsentingMember, logRun } from '../support/assistant';
import { storedRecords } from '../support/backstage';
import { aCaller, suspend } from '../support/callers';
import { aProvider, runAs } from '../support/languageModel';

let owner;
let id;
beforeEach(async () => {
  await aProvider();
  owner = await aConsentingMember(account =>
    logRun(account, { startedAt: Date.parse('2026-03-25T12:00Z') }),
  );
  const week = { scope: 'week', periodId: '2026-03-23' };
  id = (await runAs(owner, writeSummary, week)).summary.id;
});

it.each([
  ['its member', () => owner],
  ['its member while suspended', () => suspend(owner)],
])('leaves only a marker for %s', async (_who, caller) => {
  await runAs(await caller(), removeSummary, { id });

  expect(await storedRecords(owner, 'summaries')).toEqual([
    { id, isRemoved: true, createdAt: expect.any(Number) },
  ]);
});

it.each([
  ['a visitor', 'unauthenticated'],
  ['another member', 'not-found'],
  ['a moderator', 'not-found'],
])('is refused for %s', async (who, code) => {
  await expect(
    runAs(await aCaller(who), removeSummary, { id }),
  ).rejects.toMatchObject({ code });
});
