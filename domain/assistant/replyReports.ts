import { object, string, type ObjectSchema } from 'yup';
import type { Instant } from '../calendar/days';
import { idSchema } from '../ids';

export const REPLY_FAULTS = ['unsafe', 'wrong', 'offensive'] as const;
export type ReplyFault = (typeof REPLY_FAULTS)[number];

export const REPLY_FAULT_LABELS: Record<ReplyFault, string> = {
  unsafe: 'Unsafe advice',
  wrong: 'Wrong or misleading',
  offensive: 'Offensive',
};

export interface ReplyReportRequest {
  replyId: string;
  reason: ReplyFault;
}

/** All that a moderator sees. It names no member, and holds no question. */
export interface ReportedReply {
  id: string;
  text: string;
  reason: ReplyFault;
  createdAt: Instant;
}

export const replyReportSchema: ObjectSchema<ReplyReportRequest> = object({
  replyId: idSchema(),
  reason: string()
    .required('Say what is wrong with the reply.')
    .oneOf(REPLY_FAULTS, 'Say what is wrong with the reply.'),
});
