import express, { type Response } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LOCALHOST } from '../emulators/connection';

const KEY = 'stand-in-key';
const MODEL = 'stand-in';

/** The parts of a Chat Completions request that the stand-in reads. */
export interface CompletionRequest {
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string } };
}

export interface ModelServer {
  /** The functions' settings that lead to this server. */
  settings: { LANGUAGE_MODEL_URL: string; LANGUAGE_MODEL_NAME: string };
  secrets: { LANGUAGE_MODEL_KEY: string };
  stop: () => void;
}

/** Speaks the Chat Completions protocol on a free port of this machine. */
export async function serveModel(
  respond: (request: CompletionRequest, response: Response) => unknown,
): Promise<ModelServer> {
  const server = express()
    .use(express.json({ limit: '1mb' }))
    .post('/v1/chat/completions', (request, response) =>
      request.get('Authorization') === `Bearer ${KEY}`
        ? respond(request.body, response)
        : response.status(401).json({ error: { code: 'invalid_api_key' } }),
    )
    .listen(0, LOCALHOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    settings: {
      LANGUAGE_MODEL_URL: `http://${LOCALHOST}:${port}/v1`,
      LANGUAGE_MODEL_NAME: MODEL,
    },
    secrets: { LANGUAGE_MODEL_KEY: KEY },
    stop: () => server.close().closeAllConnections(),
  };
}

/** The body of a provider's answer. */
export function completion(
  content: string | null,
  refusal: string | null = null,
): object {
  return {
    id: `chatcmpl-${crypto.randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: MODEL,
    choices: [
      {
        index: 0,
        message: { role: 'assistant', content, refusal },
        finish_reason: 'stop',
        logprobs: null,
      },
    ],
  };
}
