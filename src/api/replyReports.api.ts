import type {
  ReplyReportRequest,
  ReportedReply,
} from '../../domain/assistant/replyReports';
import type { Server } from './server';

export function sendReplyReport(
  server: Server,
  report: ReplyReportRequest,
): Promise<void> {
  return server.call('reportReply', report);
}

export function fetchReportedReplies(server: Server): Promise<ReportedReply[]> {
  return server.call('listReportedReplies', {});
}

export function markReplyReviewed(server: Server, id: string): Promise<void> {
  return server.call('reviewReportedReply', { id });
}
