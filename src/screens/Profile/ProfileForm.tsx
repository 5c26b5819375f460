import { useState, type ReactNode } from 'react';
import { yupResolver } from '@hookform/resolvers/yup';
import LogOut from 'lucide-react-native/icons/log-out';
import { useForm } from 'react-hook-form';
import { DAILY_LIMITS } from '../../../domain/allowance';
import { yearOf } from '../../../domain/calendar/days';
import { goalOf } from '../../../domain/coach/objective/goal';
import {
  birthYearMeasure,
  profileSchema,
  type Profile,
  type ProfileDetails,
} from '../../../domain/profile/profile';
import { mergeRulesOf } from '../../../domain/records/mergeRules';
import { changedValues } from '../../../domain/records/revise';
import {
  GoalField,
  TargetDateField,
} from '../../components/Profile/GoalFields';
import { ObjectiveField } from '../../components/Profile/ObjectiveField';
import { OnboardingProgress } from '../../components/Profile/OnboardingProgress';
import { SportFields } from '../../components/Profile/SportFields';
import {
  Button,
  Card,
  FormBody,
  IconButton,
  NumberField,
  OfflineBanner,
  Screen,
  TextField,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { usePullToSync } from '../../hooks/account/usePullToSync';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useToday } from '../../hooks/app/useToday';
import { usePlanUpdateOffer } from '../../hooks/plan/usePlanUpdateOffer';
import { useIsOnboarding } from '../../hooks/profile/useIsOnboarding';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../routes';
import { saveProfileDetails, updateProfile } from '../../stores/profile';

export function ProfileForm({
  navigation,
  route,
}: ScreenProps<'ProfileForm'>): ReactNode {
  const account = useAccount();
  const profile = useProfile();
  const today = useToday();
  const feedback = useFeedback();
  const signOut = useSignOut();
  const isOnboarding = useIsOnboarding();
  const offerUpdate = usePlanUpdateOffer();
  usePullToSync();
  const [opened] = useState(profile && detailsOf(profile));
  const { control, handleSubmit, formState } = useForm<ProfileDetails>({
    resolver: yupResolver(profileSchema(yearOf(today)), {
      abortEarly: false,
      stripUnknown: true,
    }),
    defaultValues: opened ?? { displayName: '', sports: [], goal: '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function save(details: ProfileDetails): Promise<void> {
    const changed = opened
      ? changedValues(opened, details, mergeRulesOf('profile'))
      : details;
    if (opened) {
      updateProfile(account, changed);
    } else {
      saveProfileDetails(account, details);
    }
    markSaved();
    feedback.succeeded('Profile saved');
    if (isOnboarding) {
      navigation.replace('HealthCheck');
    } else {
      navigation.goBack();
      await offerUpdate(changed);
    }
  }

  return (
    <Screen>
      {isOnboarding ? (
        <TopBar
          title="Your profile"
          action={
            <IconButton icon={LogOut} label="Sign out" onPress={signOut} />
          }
        >
          <OnboardingProgress step={1} />
        </TopBar>
      ) : (
        <TopBar title="Edit profile" exit="close" />
      )}
      <OfflineBanner />
      <FormBody
        footer={
          <Button
            label={isOnboarding ? 'Continue' : 'Save profile'}
            onPress={handleSubmit(save)}
          />
        }
      >
        <Card>
          <TextField
            control={control}
            name="displayName"
            label="Display name"
            hint={`Shown on the places that you share, where it can change ${DAILY_LIMITS.renames} times a day.`}
            autoComplete="nickname"
            autoCapitalize="words"
          />
          <NumberField
            control={control}
            name="birthYear"
            label="Birth year"
            hint="Private. It helps choose exercises that suit you."
            measure={birthYearMeasure(yearOf(today))}
          />
        </Card>
        <Card>
          <GoalField control={control} name="goal" />
          <SportFields control={control} />
          <ObjectiveField control={control} returned={route.params?.aim} />
          <TargetDateField control={control} name="targetDate" />
        </Card>
      </FormBody>
    </Screen>
  );
}

function detailsOf(profile: Profile): ProfileDetails {
  const { displayName, birthYear } = profile;
  return { displayName, birthYear, ...goalOf(profile) };
}
