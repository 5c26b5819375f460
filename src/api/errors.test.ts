import express from 'express';
import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { once } from 'node:events';
import { describeError } from './errors';

const functions = getFunctions(initializeApp({ projectId: 'demo-errors' }));

/** What the user reads when a call gets this answer. */
async function wordsFor(status, body) {
  const server = express()
    .use((_request, response) => response.status(status).send(body))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `http://127.0.0.1:${server.address().port}`;
  return httpsCallableFromURL(functions, address)()
    .catch(describeError)
    .finally(() => server.close());
}

it.each([
  [429, 'Rate exceeded.', 'Ridgeward is very busy.'],
  [503, '<html>Service Unavailable</html>', 'Ridgeward isn’t available'],
  [503, { error: { status: 'UNAVAILABLE' } }, 'Ridgeward isn’t available'],
  [504, 'upstream request timeout', 'Ridgeward took too long'],
  [502, 'Bad Gateway', 'Something went wrong.'],
  [404, 'Page not found', 'Something went wrong.'],
])(
  'puts the platform’s own %i, %j, into our words',
  async (status, body, words) => {
    expect(await wordsFor(status, body)).toContain(words);
  },
);

it('keeps the words of a refusal by one of our functions', async () => {
  const error = {
    status: 'RESOURCE_EXHAUSTED',
    message: 'You’ve used today’s 3 exports.',
  };

  expect(await wordsFor(429, { error })).toBe(error.message);
});
