import { exhaustAllowance } from '../../seed/allowance';
import { reachMidCycle } from '../../seed/coach';
import { logMonthsOfHistory } from '../../seed/logbook';
import { seedMember } from '../../seed/member';
import type { Driver } from '../driver';

const READING = /:runQuery/;

export async function tour(app: Driver): Promise<void> {
  await withHistory(app);
  await withNothingLogged(app);
}

async function withHistory(app: Driver): Promise<void> {
  const member = await seedMember((account, phone) => {
    reachMidCycle(account, phone);
    logMonthsOfHistory(account, phone);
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
