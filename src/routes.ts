import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Activity } from '../domain/activities/activity';
import type { Aim } from '../domain/coach/objective/goal';
import type {
  ClimbingObjective,
  FootObjective,
} from '../domain/coach/objective/objective';
import type { SessionDetails } from '../domain/logbook/sessionDetails';
import type { Position } from '../domain/places/place';
import type { Sport } from '../domain/profile/profile';
import type { PickedFile } from './services/files';

export type ProgressSection = 'history' | 'summaries' | 'badges';

export type TabRoutes = {
  Home: undefined;
  Plan: undefined;
  Map: undefined;
  /** `loggedId` is the session that was just logged. */
  Progress: { section: ProgressSection; loggedId?: string } | undefined;
};

export type Routes = {
  // Visitors
  Welcome: undefined;
  SignIn: { isNewAccount: boolean } | undefined;
  PasswordReset: { email: string };
  DiscoverySession: undefined;
  VisitorMap: undefined;

  // Visitors and members
  PlaceDetail: { placeId: string };
  PlaceList: undefined;
  OfflineAreas: undefined;
  Search: { near?: Position } | undefined;

  // Members
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProfileForm: { aim: Aim } | undefined;
  Objective:
    | {
        goal?: string;
        suggested?: Partial<FootObjective> | Partial<ClimbingObjective>;
        draft?: Aim & { goalSport?: Sport };
      }
    | undefined;
  HealthCheck: undefined;
  Assessment: undefined;
  AssessmentResult: { assessmentId: string };
  AssessmentCorrection: undefined;
  PastCycle: { cycleId: string };
  WorkoutPlayer: { workoutId: string };
  SessionForm:
    | {
        sessionId?: string;
        place?: { id: string; name: string };
        workoutId?: string;
        prefill?: Partial<SessionDetails>;
        activity?: Activity;
      }
    | undefined;
  ImportFiles: { files: PickedFile[] };
  Bests: undefined;
  SessionDetail: { sessionId: string };
  PlaceForm: { placeId?: string; near?: Position } | undefined;
  MyPlaces: undefined;
  SavedPlaces: undefined;
  WhereToGo: { workoutId: string };
  BlockedAuthors: undefined;
  ModerationQueue: undefined;
  Assistant: undefined;
  Settings: undefined;
  Reminders: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    /** Gives `useNavigation()` the routes above. */
    interface RootParamList extends Routes {}
  }
}
