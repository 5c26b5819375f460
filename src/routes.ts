import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Position } from '../domain/places/place';

export type ProgressSection = 'history' | 'summaries' | 'badges';

export type TabRoutes = {
  Home: undefined;
  Plan: undefined;
  Map: undefined;
  Progress: { section: ProgressSection } | undefined;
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
  /** With `workoutId`, the places that suit that workout come first. */
  PlaceList: { workoutId: string } | undefined;
  OfflineAreas: undefined;
  Search: { near?: Position } | undefined;

  // Members
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProfileForm: undefined;
  HealthCheck: undefined;
  Assessment: undefined;
  AssessmentResult: { assessmentId: string };
  PastCycle: { cycleId: string };
  WorkoutPlayer: { workoutId: string };
  SessionForm:
    { sessionId?: string; place?: { id: string; name: string } } | undefined;
  SessionDetail: { sessionId: string };
  PlaceForm: { placeId?: string; near?: Position } | undefined;
  MyPlaces: undefined;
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
