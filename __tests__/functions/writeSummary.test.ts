import {
  reachMidCycle,
  startCycle,
  trainForSummit,
} from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { isOutOfDate, periodTally } from '../../domain/assistant/tally';
import { writeSummary } from '../../functions/src/assistant';
import { buildCycle } from '../../src/stores/cycles';
import { updateProfile } from '../../src/stores/profile';
import { aConsentingMember, logRun, setUsage } from '../support/assistant';
import { storedRecords } from '../support/backstage';
import { aProvider, breakDown, runAs } from '../support/languageModel';
import { membersPhone } from '../support/phones';

jest.mock('firebase-functions/logger');

const WEEK = {
  scope: 'week',
  periodId: '2026-03-23',
  timeZone: 'Europe/Paris',
};
const WEDNESDAY = Date.parse('2026-03-25T12:00Z');

let provider;
beforeEach(async () => {
  provider = await aProvider();
});

function aRunner() {
  return aConsentingMember(account =>
    logRun(account, { startedAt: WEDNESDAY, notes: 'A private note' }),
  );
}

async function summaryFor(member, fields?) {
  return (await runAs(member, writeSummary, { ...WEEK, ...fields })).summary;
}

describe('the figures', () => {
  it('cover the member’s own week, across a change of the clocks', async () => {
    const starts = [
      ['2026-03-22T23:59+01:00', 1],
      ['2026-03-23T00:00+01:00', 10],
      ['2026-03-29T23:59+02:00', 20],
      ['2026-03-30T00:00+02:00', 4],
    ];
    const member = await aConsentingMember(account =>
      starts.forEach(([start, durationMin]) =>
        logRun(account, { startedAt: Date.parse(start), durationMin }),
      ),
    );

    await summaryFor(member);

    expect(provider.lastData()).toMatchObject({
      figures: { sessions: '2 sessions', time: '30 min' },
      weekBefore: { time: '1 min' },
    });
  });

  it('are in the member’s own units', async () => {
    const member = await aConsentingMember(account => {
      updateProfile(account, { units: 'imperial' });
      logRun(account, { startedAt: WEDNESDAY, elevationGainM: 304.8 });
    });

    await summaryFor(member);

    expect(provider.lastData().figures.ascent).toBe('1,000 ft');
  });

  it('cover a finished cycle, and nothing of the next', async () => {
    const member = await aConsentingMember(reachMidCycle);
    const cycles = await storedRecords(member, 'cycles');
    const { id } = cycles.find(cycle => cycle.state === 'completed');

    await summaryFor(member, { scope: 'cycle', periodId: id });

    expect(provider.lastData()).toMatchObject({
      isOver: true,
      figures: { sessions: '18 sessions' },
      cycle: { workoutsDone: '18 of 18' },
    });
  });

  it('leave the old cycle’s sessions of today out of a cycle built today', async () => {
    const member = await aConsentingMember((account, phone) => {
      phone.setClock(Date.now() - 2000);
      startCycle(account, phone);
      logRun(account, { durationMin: 20 });
      phone.setClock(Date.now());
      buildCycle(account);
      logRun(account, { durationMin: 30 });
    });
    const cycles = await storedRecords(member, 'cycles');
    const { id } = cycles.find(cycle => cycle.state === 'active');

    await summaryFor(member, { scope: 'cycle', periodId: id });

    expect(provider.lastData().figures.time).toBe('30 min');
  });

  it('of a cycle come with its objective, and what prepares for it', async () => {
    const member = await aConsentingMember(trainForSummit);
    const cycles = await storedRecords(member, 'cycles');
    const { id } = cycles.find(cycle => cycle.state === 'active');

    await summaryFor(member, { scope: 'cycle', periodId: id });

    expect(provider.lastData()).toMatchObject({
      objective: '16 km, 1,400 m of ascent, 8 kg, 2 days in a row',
      readiness: { dayThatPrepares: ['7 h', '1,050 m', '8 kg'] },
    });
  });

  it('are those that the member’s phone works out, for every cycle', async () => {
    const member = await aConsentingMember(trainForSummit);
    const lists = (await membersPhone(member)).account.records.lists.getState();

    const summaries = await Promise.all(
      lists.cycles.map(({ id }) =>
        summaryFor(member, { scope: 'cycle', periodId: id }),
      ),
    );

    expect(
      summaries.map(one => isOutOfDate(one, periodTally(one, lists))),
    ).toEqual([false, false]);
  });

  it('go without the sessions’ notes', async () => {
    await summaryFor(await aRunner());

    expect(JSON.stringify(provider.lastData())).not.toContain('private');
  });
});

describe('the text', () => {
  it('is cut to the whole sentences that fit in 600 characters', async () => {
    const sentence =
      'You ran 7.4 km in approx. fifty minutes,\nwhich is good. ';
    provider.answerWith({ text: sentence.repeat(12) });

    const { text } = await summaryFor(await aRunner());

    expect(text).toBe(sentence.replace('\n', ' ').repeat(10).trim());
  });

  it('is refused when its first sentence does not fit', async () => {
    provider.answerWith({ text: 'On and on, '.repeat(60) });

    await expect(summaryFor(await aRunner())).rejects.toThrow('garbled');
  });

  it('replaces the old one when it is regenerated', async () => {
    const member = await aRunner();
    await summaryFor(member);
    provider.answerWith({ text: 'Said anew.' });

    await summaryFor(member);

    expect(await storedRecords(member, 'summaries')).toMatchObject([
      { text: 'Said anew.' },
    ]);
  });

  it('stays when a regeneration fails', async () => {
    const member = await aRunner();
    const first = await summaryFor(member);
    provider.respond = breakDown;

    await expect(summaryFor(member)).rejects.toThrow('isn’t available');

    expect(await storedRecords(member, 'summaries')).toEqual([first]);
  });
});

describe('nothing goes to the provider for', () => {
  afterEach(() => expect(provider.requests).toEqual([]));

  it('a visitor', async () => {
    await expect(summaryFor(undefined)).rejects.toThrow('Sign in');
  });

  it('a member who has not agreed', async () => {
    await expect(summaryFor(await seedMember())).rejects.toThrow('Agree to');
  });

  it('another member’s cycle', async () => {
    const [{ id }] = await storedRecords(
      await seedMember(startCycle),
      'cycles',
    );

    await expect(
      summaryFor(await aRunner(), { scope: 'cycle', periodId: id }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });

  it('an empty week', async () => {
    await expect(summaryFor(await aConsentingMember())).rejects.toThrow(
      'nothing to sum up',
    );
  });

  it('the day’s 11th summary', async () => {
    const member = await aRunner();
    await setUsage(member, 'summaries', { used: 10 });

    await expect(summaryFor(member)).rejects.toThrow('today’s 10 summaries');
  });

  it.each([
    ['an unknown scope', { scope: 'year' }],
    ['a week that starts on a Tuesday', { periodId: '2026-03-24' }],
    ['a day that does not exist', { periodId: '2026-02-30' }],
    ['an id with a path in it', { scope: 'cycle', periodId: 'a/b' }],
    ['a very long id', { scope: 'cycle', periodId: 'a'.repeat(5000) }],
    ['no period', { periodId: undefined }],
  ])('%s', async (_what, fields) => {
    await expect(summaryFor(await aRunner(), fields)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
