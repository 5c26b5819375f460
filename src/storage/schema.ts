import type { Usage } from '../../domain/allowance';
import type { Instant } from '../../domain/calendar/days';
import type { AssessmentDraft } from '../../domain/coach/assessment/draft';
import type { Equipment } from '../../domain/coach/plan/cycle';
import type { ReminderChoice } from '../../domain/coach/plan/reminders';
import type { Run } from '../../domain/coach/player/run';
import type { BadgeKey } from '../../domain/logbook/badges';
import type { Cell } from '../../domain/map/cells';
import type { Position } from '../../domain/places/place';
import type { Identity } from '../stores/account';
import type { KeptMessage } from '../stores/conversations';
import type { HeldDiscovery } from '../stores/discovery';
import type { OfflineArea } from '../stores/map/offlineAreas';
import type { CachedPlace } from '../stores/map/placeCache';
import type { SignInEnd } from '../stores/membership';
import type { PhotoTask } from '../stores/photos/photoTasks';
import type { SummariesById } from '../stores/summaries';
import type { Bookmark } from '../sync/bookmark';
import type { StoredEntry } from '../sync/storedEntries';

/**
 * Every key that the app stores, with the value that it holds as JSON. To change
 * a released value's shape, add a step to `upgrades.ts`.
 */
export interface StoredValues {
  // In the phone's own store
  signedIn: Identity;
  signInEnd: SignInEnd;
  /** The uid of each account that has a store on this phone. */
  heldAccounts: string[];
  heldSave: string;
  heldDiscovery: HeldDiscovery;
  offlineAreas: OfflineArea[];
  'cues/isMuted': boolean;

  // In a member's store or, for a visitor, the phone's
  formatVersion: number;
  lastViewedPlace: Position;
  /** The photos that the user asked to have offline, on any connection. */
  'photos/asked': string[];
  'search/recent': string[];
  [placeId: `place/${string}`]: CachedPlace;
  [cellId: `cell/${string}`]: { cell: Cell; readAt: Instant };
  /** Kept places that were found hidden or deleted, by id. */
  'map/gonePlaces': Record<string, { name?: string }>;

  // In a member's store
  [address: `record/${string}`]: StoredEntry;
  [address: `unreadable/${string}`]: unknown;
  'account/wasDeletionRequested': boolean;
  'sync/bookmark': Bookmark;
  'photos/tasks': PhotoTask[];
  /** Kept only on the phone that awarded them, so no other celebrates again. */
  'badges/uncelebrated': BadgeKey[];
  reminders: ReminderChoice;
  'onboarding/isAssessmentOffered': boolean;
  /** What was chosen for the next cycle, before it is built. */
  'plan/nextWeek': {
    trainingDays?: number[];
    longDay?: number;
    equipment?: Equipment[];
  };
  'assessment/draft': AssessmentDraft;
  [workoutId: `run/${string}`]: Run;
  'assistant/unsentText': string;
  'assistant/openConversation': string;
  'assistant/summaries': SummariesById;
  [conversationId: `assistant/conversation/${string}`]: KeptMessage[];
  [proposalId: `assistant/dismissed/${string}`]: boolean;
  [replyId: `assistant/reported/${string}`]: boolean;
  [allowanceKind: `assistant/usage/${string}`]: Usage;
  [collection: `assistant/bookmark/${string}`]: Instant;
}

export type StoredKey = keyof StoredValues;
