import type { Figures } from '../../domain/assistant/figures';
import { formatCount } from '../../domain/units/format';
import type { ChatReply } from '../../functions/src/assistant/prompts';
import { completion, type CompletionRequest } from './server';

const WANTS_LESS = /\b(ease off|easier|back off|tired|too hard)\b/i;
const WANTS_MORE = /\b(harder|too easy)\b/i;

interface ChatData {
  question: string;
  profile: { goal: string };
  assessment?: { levelOutOf5: number };
  cycle?: { intensityPercent: number };
  sessions: unknown[];
}

/** Reads back what it was told. It gives no advice, and says what it is. */
export function standInCompletion(request: CompletionRequest): object {
  const data = JSON.parse(request.messages.at(-1)?.content ?? '');
  const isSummary = request.response_format.json_schema.name === 'summary';
  const reply = isSummary ? summary(data.figures) : chatReply(data);
  return completion(JSON.stringify(reply));
}

function chatReply(data: ChatData): ChatReply {
  const { profile, assessment, cycle, sessions } = data;
  const level = assessment ? `level ${assessment.levelOutOf5}` : 'no level yet';
  const plan = cycle ? `a cycle at ${cycle.intensityPercent}%` : 'no cycle';
  const recent = formatCount(sessions.length, 'recent session');

  return {
    text: `This reply comes from a stand-in. It was given your goal, “${profile.goal}”, ${level}, ${plan} and ${recent}.`,
    touchesHealth: false,
    proposal: proposalFor(data),
  };
}

function proposalFor({ question, cycle }: ChatData): ChatReply['proposal'] {
  if (cycle && WANTS_LESS.test(question)) {
    return {
      intensityPercent: Math.max(70, cycle.intensityPercent - 10),
      note: 'You asked for less work.',
    };
  }
  if (cycle && WANTS_MORE.test(question)) {
    return {
      intensityPercent: Math.min(130, cycle.intensityPercent + 10),
      note: 'You asked for more work.',
    };
  }
  return null;
}

function summary(figures: Figures): { text: string } {
  const ascent = figures.ascent ? `, with ${figures.ascent} of ascent` : '';
  const effort = figures.averageEffort
    ? ` Effort averaged ${figures.averageEffort}.`
    : '';
  return {
    text: `You logged ${figures.sessions} in ${figures.time}${ascent}.${effort} A stand-in wrote this.`,
  };
}
