import type { ChatResult } from '../../domain/assistant/chat';
import type { ReportedReply } from '../../domain/assistant/replyReports';
import {
  type SummaryRemoval,
  type SummaryResult,
} from '../../domain/assistant/summary';
import { type Elevation, type FoundLocation } from '../../domain/geo/location';
import {
  type QueuePage,
  type SuspendedMember,
} from '../../domain/places/queue';
import type { FoundAnywhere } from '../../domain/search/results';
import type { DataExport } from './account.api';

/** Every function that the app calls, with what it answers. */
export interface Callables {
  checkAccount: { isDeleted: boolean };
  deleteAccount: void;
  exportData: DataExport;

  askAssistant: ChatResult;
  writeSummary: SummaryResult;
  removeSummary: SummaryRemoval;
  reportReply: void;

  lookUpElevation: Elevation;
  searchLocations: { locations: FoundLocation[] };
  searchPlaces: FoundAnywhere;

  publishPlace: { id: string };
  setPlaceHidden: void;
  deletePlace: void;
  reportPlace: void;
  uploadPhoto: void;
  removePlacePhoto: void;

  listQueue: QueuePage;
  moderatePlace: void;
  dismissReportsOf: { dismissed: number };
  listReportedReplies: ReportedReply[];
  reviewReportedReply: void;
  listSuspended: SuspendedMember[];
  setSuspended: void;
  suspendAuthor: void;
  setModerator: void;
}
