import { yupResolver } from '@hookform/resolvers/yup';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  addDays,
  dayOf,
  startOfDay,
  yearOf,
} from '../../../domain/calendar/days';
import {
  birthYearMeasure,
  MAX_GOAL_LENGTH,
  profileSchema,
  type ProfileDetails,
} from '../../../domain/profile/profile';
import { OnboardingProgress } from '../../components/Profile/OnboardingProgress';
import { SportFields } from '../../components/Profile/SportFields';
import {
  Button,
  Card,
  DateField,
  FormBody,
  IconButton,
  NumberField,
  OfflineBanner,
  Screen,
  TextField,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useToday } from '../../hooks/app/useToday';
import { useIsOnboarding } from '../../hooks/profile/useIsOnboarding';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../routes';
import { saveProfileDetails } from '../../stores/profile';

export function ProfileForm({
  navigation,
}: ScreenProps<'ProfileForm'>): ReactNode {
  const account = useAccount();
  const profile = useProfile();
  const today = useToday();
  const feedback = useFeedback();
  const signOut = useSignOut();
  const isOnboarding = useIsOnboarding();
  const { control, handleSubmit, formState } = useForm<ProfileDetails>({
    resolver: yupResolver(profileSchema(yearOf(today)), {
      abortEarly: false,
      stripUnknown: true,
    }),
    defaultValues: profile ?? { displayName: '', sports: [], goal: '' },
  });
  const { field: target } = useController({ control, name: 'targetDate' });
  const markSaved = useDiscardGuard(formState.isDirty);

  function save(details: ProfileDetails): void {
    saveProfileDetails(account, details);
    markSaved();
    feedback.succeeded('Profile saved');
    if (isOnboarding) {
      navigation.replace('HealthCheck');
    } else {
      navigation.goBack();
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
            hint="Shown on the places that you share."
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
          <TextField
            control={control}
            name="goal"
            label="Your goal"
            placeholder="A first alpine ridge, a week of hut to hut…"
            limit={MAX_GOAL_LENGTH}
            multiline
            submitBehavior="blurAndSubmit"
          />
          <SportFields control={control} />
          <DateField
            label="Target date"
            hint={
              isOnboarding
                ? 'Your cycle builds up to this day.'
                : 'A new goal or date shapes your next cycle.'
            }
            mode="date"
            value={target.value ? startOfDay(target.value) : undefined}
            earliest={startOfDay(addDays(today, 1))}
            onChange={picked => target.onChange(dayOf(picked))}
            onClear={() => target.onChange(null)}
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
