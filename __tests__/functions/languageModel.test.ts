import { completion } from '../../dev/languageModel/server';
import { askAssistant } from '../../functions/src/assistant';
import { requireModelSettings } from '../../functions/src/assistant/modelSettings';
import { aConsentingMember, aQuestion } from '../support/assistant';
import { storedRecords } from '../support/backstage';
import { aProvider, breakDown, runAs } from '../support/languageModel';

jest.mock('firebase-functions/logger');

let provider;
let member;
beforeEach(async () => {
  provider = await aProvider();
  member = await aConsentingMember();
});
afterEach(() => jest.restoreAllMocks());

function ask(fields?) {
  return runAs(member, askAssistant, aQuestion(fields));
}

function sending(body, status = 200) {
  return (_request, response) => response.status(status).send(body);
}

function proposing(intensityPercent) {
  const proposal = { intensityPercent, note: 'Go on.' };
  return sending(completion(JSON.stringify({ text: 'Yes.', proposal })));
}

async function expectNothingLost() {
  const [usage] = await storedRecords(member, 'usage');
  expect([usage.used, usage.holds]).toEqual([0, {}]);
  expect(await storedRecords(member, 'chatMessages')).toEqual([]);
}

it.each([
  ['breaks down', breakDown, 'isn’t available'],
  ['is over its quota', sending({}, 429), 'isn’t available'],
  ['sends a web page', sending('<html></html>'), 'isn’t available'],
  ['refuses', sending(completion(null, 'I can’t help.')), 'declined'],
  ['replies with nothing', sending(completion('')), 'empty or garbled'],
  ['sends no choice', sending({ choices: [] }), 'empty or garbled'],
  ['sends blank text', sending(completion('{"text":" "}')), 'empty or garbled'],
  ['sends broken JSON', sending(completion('{"text":"Ye')), 'empty or garbled'],
  ['proposes 140%', proposing(140), 'your plan doesn’t allow'],
  ['proposes 0.9%', proposing(0.9), 'your plan doesn’t allow'],
])(
  'explains, at no cost, a provider that %s',
  async (_what, respond, words) => {
    provider.respond = respond;

    await expect(ask()).rejects.toThrow(words);

    await expectNothingLost();
  },
);

it.each([
  ['never answers', (_response, runOut) => runOut()],
  [
    'stalls in mid-reply',
    (response, runOut) => response.type('json').write('{"choices":', runOut),
  ],
])('gives up, at no cost, on a provider that %s', async (_what, stall) => {
  const timeLimit = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeLimit.signal);
  provider.respond = (_request, response) =>
    stall(response, () => timeLimit.abort());

  await expect(ask()).rejects.toThrow('took too long');

  await expectNothingLost();
});

describe('a provider that ignores response_format', () => {
  it('finds the reply’s shape in the instructions', async () => {
    await ask();

    const [{ messages, response_format: format }] = provider.requests;
    expect(messages[0].content).toContain(
      `JSON Schema: ${JSON.stringify(format.json_schema.schema)}`,
    );
  });

  it('is understood when it puts a code fence around its reply', async () => {
    provider.respond = sending(
      completion('```json\n{"text":"Two days."}\n```'),
    );

    expect((await ask()).messages[1].text).toBe('Two days.');
  });
});

it('answers the same message once the provider is back', async () => {
  provider.respond = breakDown;
  await ask({ id: 'again' }).catch(() => {});
  provider.answerWith({ text: 'Two days.' });

  const { messages } = await ask({ id: 'again' });

  expect(messages[1].text).toBe('Two days.');
});

it.each(['LANGUAGE_MODEL_NAME', 'LANGUAGE_MODEL_KEY'])(
  'says so, and sends nothing, without %s',
  async name => {
    process.env[name] = '';

    await expect(ask()).rejects.toThrow('hasn’t been set up');

    expect(provider.requests).toEqual([]);
  },
);

it.each([
  ['no address', ''],
  ['an address without TLS', 'http://provider.invalid/v1'],
])('does not accept settings with %s', (_what, address) => {
  process.env.LANGUAGE_MODEL_URL = address;

  expect(requireModelSettings).toThrow('hasn’t been set up');
});
