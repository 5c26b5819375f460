import { logger } from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { HttpsError } from 'firebase-functions/v2/https';

const MODEL_URL = defineString('LANGUAGE_MODEL_URL', {
  default: '',
  description: 'The https address of an OpenAI-compatible API',
});
const MODEL_NAME = defineString('LANGUAGE_MODEL_NAME', {
  default: '',
  description: 'The model that writes replies and summaries',
});
export const MODEL_KEY = defineSecret('LANGUAGE_MODEL_KEY');

/** Members' data and the key never leave this machine unencrypted. */
const SAFE_ADDRESS = /^(https:\/\/.|http:\/\/(127\.0\.0\.1|localhost):\d+\/)/;

interface ModelSettings {
  baseURL: string;
  model: string;
  apiKey: string;
}

/** Given no address, the SDK would choose a provider of its own. */
export function requireModelSettings(): ModelSettings {
  const baseURL = MODEL_URL.value().trim();
  const model = MODEL_NAME.value().trim();
  const apiKey = MODEL_KEY.value().trim();

  if (!SAFE_ADDRESS.test(baseURL) || !model || !apiKey) {
    logger.error(
      `Set ${MODEL_URL.name} (https), ${MODEL_NAME.name} and ${MODEL_KEY.name}.`,
    );
    throw new HttpsError(
      'failed-precondition',
      'The assistant hasn’t been set up on this server, so nothing was sent.',
    );
  }
  return { baseURL, model, apiKey };
}
