import { JOINT_QUESTION } from '../../../domain/profile/healthCheck';
import { seedMember, unusedLogin } from '../../seed/member';
import type { Driver } from '../driver';

export async function tour(app: Driver): Promise<void> {
  await signingIn(app);
  await joining(app);
  await aNewPhone(app);
}

async function signingIn(app: Driver): Promise<void> {
  await app.start();
  await app.picture('welcome');

  await app.start(unusedLogin());
  await app.see(/don’t match an account/);
  await app.picture('sign-in-refused');

  await app.page.route(/signInWithPassword/, () => {}, { times: 1 });
  await app.tap('Sign in');
  await app.picture('sign-in-slow');
  await app.tap('Cancel');

  await app.tap('Forgot your password?');
  await app.picture('password-reset');
  await app.tap('Send the link');
  await app.see('Check your email');
  await app.picture('password-reset-sent');
}

async function joining(app: Driver): Promise<void> {
  const login = unusedLogin();
  await app.start();
  await app.tap('Sign in / Create account');
  await app.tap('I’m new here');
  await app.type('Email', login.email);
  await app.type('Password', login.password);
  await app.picture('create-account');
  await app.tap('Create account');

  await app.tap('Continue');
  await app.picture('profile-setup-errors');
  await app.type('Display name', 'Demo member');
  await app.type('Birth year', '1992');
  await app.type('Your goal', 'First alpine ridge');
  await app.tap('Mountaineering');
  await app.tap('Climbing');
  await app.picture('profile-setup');
  await app.tap(/^Target date:/);
  await app.picture('profile-setup-date');
  await app.tap('Done');
  await app.tap('Continue');

  await app.see('Health check');
  await app.picture('health-check');
  for (const no of await app.page.getByRole('radio', { name: 'No' }).all()) {
    await no.click();
  }
  await app.page
    .getByRole('radio', { name: 'Yes' })
    .nth(JOINT_QUESTION)
    .click();
  await app.tap('Knees');
  await app.type('Weight', '93,5');
  await app.picture('health-check-advisory');
}

async function aNewPhone(app: Driver): Promise<void> {
  const queries = /:runQuery/;
  await app.page.route(queries, () => {});
  await app.start(await seedMember());
  await app.see('Loading');
  await app.picture('home-loading');

  await app.page.route(queries, route => route.abort());
  await app.page.reload();
  await app.see('Retry');
  await app.picture('home-not-loaded');

  await app.page.unroute(queries);
  await app.see('Log session');
  await app.picture('home-empty');
}
