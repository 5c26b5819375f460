import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { formatShortWeekday } from '../../../domain/calendar/format';
import { isOpen } from '../../../domain/coach/plan/cycle';
import type { Plan, ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { isMissed } from '../../../domain/coach/plan/progress';
import { useWorkoutLength } from '../../hooks/plan/useWorkoutLength';
import { AXIS_ICONS } from '../Assessment/axisIcons';
import { Pill, Row } from '../ui';

interface Props {
  plan: Plan;
  workout: ScheduledWorkout;
}

export function WorkoutRow({ plan, workout }: Props): ReactNode {
  const navigation = useNavigation();
  const details = [
    formatShortWeekday(workout.date),
    useWorkoutLength(workout),
    workout.rpe && `effort ${workout.rpe}`,
    workout.easings.includes('taper') && 'taper',
  ];

  return (
    <Row
      icon={workout.focus ? AXIS_ICONS[workout.focus] : Mountain}
      title={workout.title}
      detail={details.filter(Boolean).join(' · ')}
      trailing={stateMark(plan, workout)}
      onPress={() =>
        navigation.navigate('WorkoutPlayer', { workoutId: workout.id })
      }
    />
  );
}

function stateMark(plan: Plan, workout: ScheduledWorkout): ReactNode {
  if (workout.state !== 'planned') {
    return workout.state === 'done' ? (
      <Pill label="Done" tone="green" />
    ) : (
      <Pill label="Skipped" />
    );
  }
  if (!isOpen(plan.cycle)) {
    return <Pill label="Not done" />;
  }
  if (isMissed(plan, workout)) {
    return <Pill label="Missed" tone="red" />;
  }
  const isDue = workout.date === plan.today && plan.cycle.state === 'active';
  return isDue ? <Pill label="Today" tone="amber" /> : undefined;
}
