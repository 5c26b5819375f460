import { exhaustAllowance } from '../../seed/allowance';
import { reachMidCycle } from '../../seed/coach';
import { seedMember } from '../../seed/member';
import { makeModerator } from '../../seed/moderator';
import type { Driver } from '../driver';

const ASKING = /askAssistant/;
const READING = /:runQuery|:batchGet/;

export async function tour(app: Driver): Promise<void> {
  await aConversation(app);
  await aReportedReply(app);
  await beforeAndAfterTheAllowance(app);
}

async function send(app: Driver, text: string): Promise<void> {
  await app.type('Message', text);
  await app.tap('Send');
}

async function aConversation(app: Driver): Promise<void> {
  await app.start(await seedMember(reachMidCycle));
  await app.tap('Ask coach');
  await app.see('You could ask');
  await app.picture('assistant-empty');

  await send(app, 'My elbow aches after pull-ups. Should I back off?');
  await app.picture('assistant-consent');
  await app.tap('I agree');
  await app.see('Apply');
  await app.picture('assistant');
  await app.tap('Apply');

  await app.page.route(ASKING, route => route.abort(), { times: 1 });
  await send(
    app,
    'Could I swap Saturday for Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch?',
  );
  await app.see('Retry');
  await app.setSignal(false);
  await app.picture('assistant-offline');
  await app.setSignal(true);
  await app.page
    .getByText(/The assistant needs a connection/)
    .waitFor({ state: 'hidden' });
  await app.picture('assistant-failed');

  await app.page.route(ASKING, () => {}, { times: 1 });
  await app.tap('Retry');
  await app.picture('assistant-thinking');
  await app.tap('Earlier conversations');
  await app.picture('assistant-conversations');
}

async function aReportedReply(app: Driver): Promise<void> {
  const member = await seedMember();
  await makeModerator(member.uid);
  await app.start(member);
  await app.tap('Ask coach');
  await send(app, 'I think my ankle is broken');
  await app.tap('I agree');
  await app.tap('Report this reply');
  await app.tap('Unsafe advice');
  await app.picture('assistant-report');
  await app.tap('Send report');
  await app.see('You reported this reply.');
  await app.picture('assistant-reported');

  await app.page.reload();
  await app.tap('Settings');
  await app.tap('Moderation queue');
  await app.tap('Replies');
  await app.see('Mark as reviewed');
  await app.picture('moderation-replies');
}

async function beforeAndAfterTheAllowance(app: Driver): Promise<void> {
  const member = await seedMember();
  await exhaustAllowance(member.uid, 'messages');
  await app.start(member);
  await app.see('No summary yet');

  await app.page.route(READING, route =>
    route.fulfill({ status: 429, json: {} }),
  );
  await app.tap('Ask coach');
  await app.see('Retry');
  await app.picture('assistant-not-loaded');
  await app.page.route(READING, () => {});
  await app.tap('Retry');
  await app.picture('assistant-loading');

  await app.page.unroute(READING);
  await app.page.reload();
  await app.tap('Ask coach');
  await app.see('Daily limit reached');
  await app.picture('assistant-limit');
}
