import { standInCompletion } from '../../dev/languageModel/replies';
import { completion, serveModel } from '../../dev/languageModel/server';
import { afterThisTest } from './cleanUp';

/**
 * A provider for this test alone, which functions reach when `runAs` runs them.
 * It notes each request, and `respond` can be replaced.
 */
export async function aProvider() {
  const provider = {
    requests: [],
    respond: (request, response) => response.json(standInCompletion(request)),
    answerWith(reply) {
      provider.respond = (_request, response) =>
        response.json(completion(JSON.stringify(reply)));
    },
    lastData: () => JSON.parse(provider.requests.at(-1).messages[1].content),
  };
  const { settings, secrets, stop } = await serveModel((request, response) => {
    provider.requests.push(request);
    return provider.respond(request, response);
  });
  Object.assign(process.env, settings, secrets);
  afterThisTest(stop);
  return provider;
}

export function breakDown(_request, response) {
  response.status(500).json({ error: { code: 'server_error' } });
}

/** Runs a callable in this process. Without a member, it runs as a visitor. */
export function runAs(member, callable, data) {
  const auth = member && {
    uid: member.uid,
    token: { uid: member.uid, moderator: member.isModerator },
  };
  return callable.run({ auth, data });
}
