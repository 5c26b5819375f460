import { useState, type ReactNode } from 'react';
import { useAccount } from '../hooks/account/useAccount';
import { Assessment } from '../screens/Assessment/Assessment';
import { AssessmentCorrection } from '../screens/Assessment/AssessmentCorrection';
import { AssessmentResult } from '../screens/Assessment/AssessmentResult';
import { Assistant } from '../screens/Assistant/Assistant';
import { Bests } from '../screens/Logbook/Bests';
import { ImportFiles } from '../screens/Logbook/ImportFiles';
import { SessionDetail } from '../screens/Logbook/SessionDetail';
import { SessionForm } from '../screens/Logbook/SessionForm';
import { SavedPlaces } from '../screens/Map/SavedPlaces';
import { WhereToGo } from '../screens/Map/WhereToGo';
import { ModerationQueue } from '../screens/Moderation/ModerationQueue';
import { BlockedAuthors } from '../screens/Places/BlockedAuthors';
import { MyPlaces } from '../screens/Places/MyPlaces';
import { PlaceForm } from '../screens/Places/PlaceForm';
import { PastCycle } from '../screens/Plan/PastCycle';
import { WorkoutPlayer } from '../screens/Player/WorkoutPlayer';
import { HealthCheck } from '../screens/Profile/HealthCheck';
import { Objective } from '../screens/Profile/Objective';
import { ProfileForm } from '../screens/Profile/ProfileForm';
import { About } from '../screens/Settings/About';
import { DeleteAccount } from '../screens/Settings/DeleteAccount';
import { Reminders } from '../screens/Settings/Reminders';
import { Settings } from '../screens/Settings/Settings';
import { firstScreen } from '../stores/onboarding';
import {
  NO_HEADER,
  screensForEveryone,
  Stack,
  withCrashBoundary,
} from './stack';
import { TabNavigator } from './TabNavigator';

export function MemberNavigator(): ReactNode {
  const account = useAccount();
  const [initialRoute] = useState(() => firstScreen(account));

  return (
    <Stack.Navigator
      initialRouteName={initialRoute}
      screenOptions={NO_HEADER}
      screenLayout={withCrashBoundary}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ProfileForm" component={ProfileForm} />
      <Stack.Screen name="HealthCheck" component={HealthCheck} />
      <Stack.Screen name="Assessment" component={Assessment} />
      <Stack.Screen name="AssessmentResult" component={AssessmentResult} />
      <Stack.Screen name="PastCycle" component={PastCycle} />
      <Stack.Screen name="SessionDetail" component={SessionDetail} />
      <Stack.Screen name="MyPlaces" component={MyPlaces} />
      <Stack.Screen name="ModerationQueue" component={ModerationQueue} />
      <Stack.Screen name="BlockedAuthors" component={BlockedAuthors} />
      <Stack.Screen name="SavedPlaces" component={SavedPlaces} />
      <Stack.Screen name="WhereToGo" component={WhereToGo} />
      <Stack.Screen name="Bests" component={Bests} />
      <Stack.Screen name="Objective" component={Objective} />
      <Stack.Screen
        name="AssessmentCorrection"
        component={AssessmentCorrection}
      />
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen name="Reminders" component={Reminders} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
      <Stack.Screen name="About" component={About} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="WorkoutPlayer" component={WorkoutPlayer} />
        <Stack.Screen name="SessionForm" component={SessionForm} />
        <Stack.Screen name="PlaceForm" component={PlaceForm} />
        <Stack.Screen name="Assistant" component={Assistant} />
        <Stack.Screen name="ImportFiles" component={ImportFiles} />
      </Stack.Group>
      {screensForEveryone}
    </Stack.Navigator>
  );
}
