import { weekPeriod } from '../../../domain/assistant/periods';
import {
  addDays,
  dayOf,
  DAYS_IN_WEEK,
  mondayOf,
  startOfDay,
} from '../../../domain/calendar/days';
import { agreeToAssistant } from '../../../src/stores/consent';
import { generateSummary } from '../../../src/stores/summaries';
import { exhaustAllowance } from '../../seed/allowance';
import { reachMidCycle } from '../../seed/coach';
import { logMonthsOfHistory } from '../../seed/logbook';
import { onboard, seedMember } from '../../seed/member';
import type { Driver } from '../driver';

const READING = /:runQuery/;

export async function tour(app: Driver): Promise<void> {
  await withHistory(app);
  await afterDeletions(app);
  await withNothingLogged(app);
}

async function withHistory(app: Driver): Promise<void> {
  const member = await seedMember((account, phone) => {
    reachMidCycle(account, phone);
    logMonthsOfHistory(account, phone);
    // Without it, this week has no card on a Monday or a Tuesday.
    account.records.save('sessions', {
      id: 'today',
      type: 'run',
      startedAt: startOfDay(dayOf(account.now())),
      durationMin: 50,
      notes: '',
      photoIds: [],
    });
  });
  const generate = app.page.getByRole('button', { name: 'Generate summary' });
  await app.start(member);
  await app.tap('No summary yet');
  await app.tap('Cycles');
  await generate.nth(1).click();
  await app.tap('I agree');
  await app.see('Regenerate');
  await app.picture('summaries-cycles');

  await app.tap('Weeks');
  await generate.nth(1).click();
  await app.see('Regenerate');
  await app.picture('summaries');
  await app.setSignal(false);
  await app.picture('summaries-offline');
  await app.setSignal(true);

  await exhaustAllowance(member.uid, 'summaries');
  await app.page.reload();
  await app.see('Last week');
  await app.picture('home-summary');
  await app.tap('Last week');
  await app.see('Daily limit reached');
  await app.picture('summaries-limit');
}

async function afterDeletions(app: Driver): Promise<void> {
  const member = await seedMember(async account => {
    onboard(account);
    agreeToAssistant(account);
    const thisWeek = mondayOf(dayOf(account.now()));
    const lastWeek = addDays(thisWeek, -DAYS_IN_WEEK);
    const mondays = { kept: thisWeek, second: thisWeek, only: lastWeek };
    for (const [id, monday] of Object.entries(mondays)) {
      account.records.save('sessions', {
        id,
        type: 'run',
        startedAt: startOfDay(monday),
        durationMin: 50,
        notes: '',
        photoIds: [],
      });
    }
    await generateSummary(account, weekPeriod(lastWeek));
    await generateSummary(account, weekPeriod(thisWeek));
    account.records.remove('sessions', 'second');
    account.records.remove('sessions', 'only');
  });
  await app.start(member);
  await app.tap('Your summary is out of date');
  await app.see('Remove');
  await app.picture('summaries-out-of-date');
}

async function withNothingLogged(app: Driver): Promise<void> {
  await app.page.route(READING, route =>
    route.request().postData()?.includes('summaries')
      ? route.fulfill({ status: 429, json: {} })
      : route.continue(),
  );
  await app.start(await seedMember());
  await app.tap('No summary yet');
  await app.see('Retry');
  await app.picture('summaries-not-loaded');
  await app.page.route(READING, () => {});
  await app.tap('Retry');
  await app.picture('summaries-loading');

  await app.page.unroute(READING);
  await app.page.reload();
  await app.tap('No summary yet');
  await app.see('No week to sum up yet');
  await app.picture('summaries-empty');
}
