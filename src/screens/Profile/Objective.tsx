import { useState, type ReactNode } from 'react';
import { addDays } from '../../../domain/calendar/days';
import {
  withSuggested,
  type ObjectiveAnswers,
} from '../../../domain/coach/objective/answers';
import {
  goalOf,
  hasPassed,
  type Aim,
} from '../../../domain/coach/objective/goal';
import { changedValues } from '../../../domain/records/revise';
import { ObjectiveForm } from '../../components/Objective/ObjectiveForm';
import { Screen, TopBar } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { usePullToSync } from '../../hooks/account/usePullToSync';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useToday } from '../../hooks/app/useToday';
import { usePlanUpdateOffer } from '../../hooks/plan/usePlanUpdateOffer';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../routes';
import { updateProfile } from '../../stores/profile';

/**
 * Opened from the profile's form with a `draft`, it hands its answers back. From
 * anywhere else it saves them, and asks for the goal too if that is to be a new one.
 */
export function Objective({
  navigation,
  route,
}: ScreenProps<'Objective'>): ReactNode {
  const { draft, goal, suggested } = route.params ?? {};
  const account = useAccount();
  const profile = useProfile();
  const today = useToday();
  const feedback = useFeedback();
  const offerUpdate = usePlanUpdateOffer();
  const [opened] = useState(profile);
  usePullToSync();

  const isOver =
    !draft && opened !== undefined && hasPassed(opened, addDays(today, 1));
  const ahead = isOver ? undefined : opened;
  const present = (draft ?? ahead)?.objective;
  const sport = (draft ?? opened)?.goalSport;
  const objective = suggested
    ? withSuggested(present, suggested, sport)
    : present;
  const name = goal ?? (isOver ? '' : undefined);

  async function save(aim: Aim, answers: ObjectiveAnswers): Promise<void> {
    if (draft || !opened) {
      return navigation.popTo('ProfileForm', { aim });
    }
    const named = answers.goal
      ? { goal: answers.goal, targetDate: answers.targetDate }
      : {};
    const changed = changedValues(goalOf(opened), {
      ...goalOf(opened),
      ...aim,
      ...named,
    });
    updateProfile(account, changed);
    feedback.succeeded('Objective saved');
    navigation.goBack();
    await offerUpdate(changed);
  }

  return (
    <Screen>
      <TopBar
        title={isOver ? 'Your next goal' : 'Your objective'}
        exit="close"
      />
      <ObjectiveForm
        initial={{ ...objective, goal: name, targetDate: ahead?.targetDate }}
        said={(draft ?? opened)?.start}
        sport={sport}
        onSave={save}
      />
    </Screen>
  );
}
