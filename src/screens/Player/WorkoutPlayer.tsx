import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import {
  ifPlayedNext,
  isTooSoonForFingers,
  loadOfWorkout,
  withEasyFingers,
  type Plan,
  type ScheduledWorkout,
} from '../../../domain/coach/plan/plan';
import { cycleIdOf } from '../../../domain/coach/plan/slots';
import { startRun, type Run } from '../../../domain/coach/player/run';
import { aimedEffort } from '../../../domain/coach/workouts/aim';
import { withNewBests } from '../../../domain/coach/workouts/bests';
import { Player } from '../../components/Player/Player';
import { WorkoutOverview } from '../../components/Player/WorkoutOverview';
import { EmptyState, Screen, TopBar } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { usePlanOf } from '../../hooks/plan/usePlan';
import type { ScreenProps } from '../../routes';
import { keepRun, reopenRun } from '../../stores/runs';
import { finishWorkout } from '../../stores/workouts';

const SPARE_FINGERS = {
  title: 'Your fingers are still recovering',
  message:
    'Hard finger work needs two days between sessions, and no more than two a week. Take an easy version today?',
  confirmLabel: 'Go easy',
  cancelLabel: 'Keep as planned',
};

export function WorkoutPlayer({
  route,
}: ScreenProps<'WorkoutPlayer'>): ReactNode {
  const { workoutId } = route.params;
  const plan = usePlanOf(cycleIdOf(workoutId));
  const workout = plan?.workouts.find(({ id }) => id === workoutId);

  if (!plan || !workout) {
    return (
      <Screen>
        <TopBar title="Workout" exit="close" />
        <EmptyState
          icon={CalendarX}
          title="This workout isn’t here"
          hint="It may not have reached this phone yet."
        />
      </Screen>
    );
  }
  return (
    <OverviewThenPlayer
      key={workoutId}
      plan={plan}
      workout={ifPlayedNext(plan, workout)}
    />
  );
}

function OverviewThenPlayer({
  plan,
  workout,
}: {
  plan: Plan;
  workout: ScheduledWorkout;
}): ReactNode {
  const account = useAccount();
  const { confirm, notifications, now } = useServices();
  const actions = useCycleActions();
  const feedback = useFeedback();
  const [run, setRun] = useState(() => reopenRun(account, workout.id));

  function changeRun(next: Run | undefined): void {
    keepRun(account, workout.id, next);
    setRun(next);
  }

  async function start(): Promise<void> {
    const goesEasy =
      isTooSoonForFingers(plan, workout) && (await confirm(SPARE_FINGERS));
    const { exercises } = goesEasy ? withEasyFingers(plan, workout) : workout;
    await notifications.requestPermission();
    changeRun(startRun(exercises, now()));
  }

  // A run goes on even if another phone finishes its workout: each play is a session.
  if (!run) {
    return <WorkoutOverview plan={plan} workout={workout} onStart={start} />;
  }
  return (
    <Player
      run={run}
      onChange={changeRun}
      aim={aimedEffort({ ...workout, exercises: run.exercises })}
      coaching={{ athlete: plan.athlete, load: loadOfWorkout(plan, workout) }}
      onAllSkipped={() => actions.skip([workout])}
      onFinish={(outcome, rpe) => {
        const exercises = withNewBests(
          outcome.exercises,
          plan.athlete.pastSets,
        );
        finishWorkout(account, workout, { ...outcome, exercises }, rpe);
        feedback.succeeded('Workout saved');
      }}
    />
  );
}
