import { logger } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import type { ChatCompletion } from 'openai/resources/chat/completions';
import type { Schema } from 'yup';
import { requireModelSettings } from './modelSettings';

const MODEL_TIMEOUT_MS = 40_000;

/** Far more than a reply needs, because a model's reasoning counts too. */
const MAX_REPLY_TOKENS = 4000;

/** A model that is not held to the format may put a code fence around it. */
const JSON_OBJECT = /\{.*\}/s;

const FAILURES = {
  slow: 'The assistant took too long to answer. Please try again.',
  unavailable: 'The assistant isn’t available right now. Try again in a while.',
  declined: 'The assistant declined to answer that.',
  unreadable: 'The assistant’s answer was empty or garbled. Please try again.',
  outOfRange:
    'The assistant suggested an intensity that your plan doesn’t allow. Please try again.',
};

export function modelFailure(kind: keyof typeof FAILURES): HttpsError {
  return new HttpsError('unavailable', FAILURES[kind]);
}

export interface ModelTask<Reply> {
  name: string;
  /** Fixed text. Nothing that a member typed belongs in it. */
  instructions: string;
  /** The JSON Schema that the model is asked to follow. */
  replyFormat: Record<string, unknown>;
  /** The check that it did. */
  replySchema: Schema<Reply>;
}

/** A JSON Schema object in the form that strict structured output requires. */
export function strictObject(properties: object): Record<string, unknown> {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

export async function askModel<Reply>(
  task: ModelTask<Reply>,
  data: object,
): Promise<Reply> {
  const choice = await complete(task, data);
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw modelFailure('declined');
  }
  try {
    return task.replySchema.validateSync(
      JSON.parse(choice?.message.content?.match(JSON_OBJECT)?.[0] ?? ''),
    );
  } catch {
    logger.warn('The language model’s reply was not in the asked format.', {
      finishReason: choice?.finish_reason,
    });
    throw modelFailure('unreadable');
  }
}

async function complete<Reply>(
  { name, instructions, replyFormat }: ModelTask<Reply>,
  data: object,
): Promise<ChatCompletion.Choice | undefined> {
  const { model, ...access } = requireModelSettings();
  // Loaded here, so that it slows no other function's cold start.
  const { OpenAI, APIError }: typeof import('openai') = require('openai');
  // The SDK's retries sleep for as long as a provider asks, past any time limit.
  const client = new OpenAI({ ...access, maxRetries: 0 });
  // Its own time limit ends with the headers. A signal covers the body too.
  const signal = AbortSignal.timeout(MODEL_TIMEOUT_MS);

  try {
    const { choices } = await client.chat.completions.create(
      {
        model,
        max_completion_tokens: MAX_REPLY_TOKENS,
        messages: [
          { role: 'system', content: withShape(instructions, replyFormat) },
          { role: 'user', content: JSON.stringify(data) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name, strict: true, schema: replyFormat },
        },
      },
      { signal },
    );
    return choices[0];
  } catch (error) {
    // A provider's message can quote the request, so it stays out of the log.
    logger.error('The request to the language model failed.', {
      timedOut: signal.aborted,
      ...(error instanceof APIError && {
        status: error.status,
        code: error.code,
        param: error.param,
      }),
    });
    throw modelFailure(signal.aborted ? 'slow' : 'unavailable');
  }
}

/** Some providers ignore `response_format`, so the instructions give the shape too. */
function withShape(instructions: string, replyFormat: object): string {
  return `${instructions}
Reply with one JSON object and nothing else. It must follow this JSON Schema: ${JSON.stringify(replyFormat)}`;
}
