import Footprints from 'lucide-react-native/icons/footprints';
import Backpack from 'lucide-react-native/icons/backpack';
import type { LucideIcon } from 'lucide-react-native';
import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { formatDay } from '../../../domain/calendar/format';
import { countedSession } from '../../../domain/coach/plan/counting';
import { isOpen } from '../../../domain/coach/plan/cycle';
import { EASINGS } from '../../../domain/coach/plan/easing';
import type { Plan, ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { isMissed } from '../../../domain/coach/plan/progress';
import { measuresOf } from '../../../domain/coach/road/describe';
import { sportOf } from '../../../domain/logbook/session';
import { formatMinutes } from '../../../domain/units/format';
import type { Units } from '../../../domain/units/quantities';
import { useUnits } from '../../hooks/profile/useUnits';
import { AXIS_ICONS } from '../Assessment/axisIcons';
import { Pill, Row } from '../ui';
import type { WorkoutProps } from './workoutProps';

export function WorkoutRow({ plan, workout }: WorkoutProps): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  const details = [formatDay(workout.date), ...factsOf(plan, workout, units)];

  return (
    <Row
      icon={iconOf(workout)}
      title={workout.title}
      detail={details.filter(Boolean).join(' · ')}
      trailing={stateMark(plan, workout)}
      onPress={() =>
        navigation.navigate('WorkoutPlayer', { workoutId: workout.id })
      }
    />
  );
}

function iconOf({ focus, longDay }: ScheduledWorkout): LucideIcon {
  if (longDay) {
    return longDay.gait === 'run' ? Footprints : Backpack;
  }
  return focus ? AXIS_ICONS[focus] : Mountain;
}

function factsOf(
  plan: Plan,
  workout: ScheduledWorkout,
  units: Units,
): (string | undefined)[] {
  const { state, longDay, minutes, rpe, easings } = workout;
  const counted = countedSession(plan, workout);
  if (counted) {
    return [`counted from your ${sportOf(counted).toLowerCase()}`];
  }
  if (state === 'done') {
    return [formatMinutes(minutes), rpe ? `effort\u00a0${rpe}` : undefined];
  }
  const size = longDay ? measuresOf(longDay, units) : [formatMinutes(minutes)];
  return [...size, ...new Set(easings.map(easing => EASINGS[easing].label))];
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
