import { act, fireEvent, screen } from '@testing-library/react-native';
import { startCycle } from '../../dev/seed/coach';
import { onboard, seedMember } from '../../dev/seed/member';
import { updateProfile } from '../../src/stores/profile';
import { aPhone, openAppAs, restartApp, tap, type } from '../support/app';
import { aConsentingMember, aQuestion, setUsage } from '../support/assistant';
import { storedRecords } from '../support/backstage';
import { eventually } from '../support/eventually';
import { membersPhone } from '../support/phones';
import { cutConnection, relayTo } from '../support/relay';

const REPLY = /This reply comes from a stand-in/;
const DAY_MS = 86_400_000;

async function openAssistantAs(member, phone = aPhone()) {
  await openAppAs(member, phone);
  await tap('Ask coach');
  return phone;
}

async function send(text) {
  await type('Message', text);
  await tap('Send');
}

describe('consent', () => {
  it('is asked for before the first message, which is then sent', async () => {
    await openAssistantAs(await seedMember());
    await send('How long should I rest?');

    await tap('I agree');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('leaves the message in the field when it is declined', async () => {
    await openAssistantAs(await seedMember());
    await send('How long?');

    await tap('Not now');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('How long?');
  });

  it('is asked for again of a member who gave it in release 1.0.0', async () => {
    const member = await seedMember(account => {
      onboard(account);
      updateProfile(account, { assistantConsentAt: 1 });
    });
    await openAssistantAs(member);

    await send('How long?');

    expect(await screen.findByText(/goal and objective/)).toBeOnTheScreen();
  });

  it('is asked for again on Retry, after another phone withdrew it', async () => {
    const member = await aConsentingMember();
    await openAssistantAs(member);
    await screen.findByText('You could ask');
    const { account } = await membersPhone(member);
    updateProfile(account, { assistantConsentAt: undefined });
    await account.sync.run();
    await send('How long?');

    await tap('Retry');
    await tap('I agree');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });
});

describe('a proposal', () => {
  async function getProposal() {
    const member = await aConsentingMember(startCycle);
    await openAssistantAs(member);
    await send('Should I ease off?');
    await screen.findByLabelText('100% to 90%');
    return member;
  }

  async function applyNewest() {
    await act(async () =>
      fireEvent.press(screen.getAllByLabelText('Apply')[0]),
    );
  }

  it('shows its effect on the next workout', async () => {
    await getProposal();

    expect(screen.getByText(/: from .+ to .+/)).toBeOnTheScreen();
  });

  it('changes the cycle on Apply', async () => {
    const member = await getProposal();

    await tap('Apply');

    await eventually(async () =>
      expect(await storedRecords(member, 'cycles')).toMatchObject([
        { intensityFactor: 0.9 },
      ]),
    );
  });

  it('cannot be applied again', async () => {
    await getProposal();

    await tap('Apply');

    expect(screen.queryByLabelText('Apply')).toBeNull();
  });

  it('stays lapsed when the intensity returns to its old value', async () => {
    await getProposal();
    await send('Can I train harder?');
    await screen.findByLabelText('100% to 110%');
    await applyNewest();
    await send('Should I ease off?');
    await screen.findByLabelText('110% to 100%');

    await applyNewest();

    expect(screen.getAllByText('Applied')).toHaveLength(2);
    expect(screen.getByText('Your plan has since changed')).toBeOnTheScreen();
  });

  it('changes nothing on Dismiss', async () => {
    const member = await getProposal();

    await tap('Dismiss');

    expect(screen.getByText('Dismissed')).toBeOnTheScreen();
    expect(await storedRecords(member, 'cycles')).toMatchObject([
      { intensityFactor: 1 },
    ]);
  });
});

describe('a message that failed', () => {
  async function sendAndLose(hook) {
    const relay = await relayTo('functions');
    relay[hook] = jest.fn().mockImplementationOnce(cutConnection);
    const member = await aConsentingMember();
    const phone = await openAssistantAs(member, aPhone({ ports: relay.ports }));
    await send('How long?');
    await screen.findByText(/can’t be reached/);
    return phone;
  }

  it('can be retried after a restart', async () => {
    restartApp(await sendAndLose('beforeRequest'));
    await tap('Ask coach');

    await tap('Retry');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('goes back into the field on Edit', async () => {
    await sendAndLose('beforeRequest');

    await tap('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('How long?');
  });

  it('gets its reply by itself if only the answer was lost', async () => {
    await sendAndLose('beforeReply');

    expect(await screen.findAllByText(REPLY)).toHaveLength(1);
  });
});

describe('conversations', () => {
  it('open with a suggestion drawn from the weakest axis', async () => {
    await openAssistantAs(await aConsentingMember(startCycle));

    await tap('How do I improve my finger endurance?');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('start empty on New conversation', async () => {
    await openAssistantAs(await aConsentingMember());
    await send('How long?');
    await screen.findByText(REPLY);

    await tap('New conversation');

    expect(screen.queryByText(REPLY)).toBeNull();
  });

  it('from another phone can be opened', async () => {
    const member = await aConsentingMember();
    const { server } = await membersPhone(member);
    await server.call('askAssistant', aQuestion({ text: 'Which boots?' }));
    await openAssistantAs(member);

    await tap('Earlier conversations');
    await tap(/Which boots\?/);

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('keep a half-typed message across a restart', async () => {
    const phone = await openAssistantAs(await aConsentingMember());
    await type('Message', 'How lo');

    restartApp(phone);
    await tap('Ask coach');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('How lo');
  });
});

describe('offline', () => {
  beforeEach(async () => {
    const phone = await openAssistantAs(await aConsentingMember());
    await send('How long?');
    await screen.findByText(REPLY);
    act(() => phone.setSignal(false));

    restartApp(phone);
    await tap('Ask coach');
  });

  it('a conversation can be read', async () => {
    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('sending is disabled, and says why', async () => {
    await type('Message', 'And then?');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });
});

describe('limits', () => {
  it('say how long a message may be', async () => {
    await openAssistantAs(await aConsentingMember());

    await type('Message', 'a'.repeat(2001));

    expect(await screen.findByText(/2,000 characters/)).toBeOnTheScreen();
  });

  it('hold on a phone whose clock is set to tomorrow', async () => {
    const member = await aConsentingMember();
    await setUsage(member, 'messages', { used: 30 });
    const phone = aPhone();
    phone.setClock(Date.now() + DAY_MS);
    await openAssistantAs(member, phone);

    await send('One more?');

    expect(await screen.findByText(/used today’s 30/)).toBeOnTheScreen();
  });
});
