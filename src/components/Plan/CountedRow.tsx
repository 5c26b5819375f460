import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { nameByDay } from '../../../domain/coach/plan/counting';
import { estimateMinutes } from '../../../domain/coach/player/steps';
import { measuresOf } from '../../../domain/coach/road/describe';
import type { Session } from '../../../domain/logbook/session';
import { formatMinutes } from '../../../domain/units/format';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { useWorkoutOf } from '../../hooks/plan/useWorkoutOf';
import { useUnits } from '../../hooks/profile/useUnits';
import { Row } from '../ui';

/** On a session: the workout that it counts as, or the offer to count it as one. */
export function CountedRow({ session }: { session: Session }): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  const actions = useCycleActions();
  const workout = useWorkoutOf(session);
  if (!workout) {
    return null;
  }
  const { id, week, title, longDay, exercises } = workout;
  const size = longDay
    ? measuresOf(longDay, units)
    : [formatMinutes(estimateMinutes(exercises))];
  const planned = `Planned: ${size.join(' · ')}`;

  return session.workoutId ? (
    <Row
      icon={CalendarCheck}
      title={`Counted as week ${week}’s ${title.toLowerCase()}`}
      detail={planned}
      onPress={() => navigate('WorkoutPlayer', { workoutId: id })}
    />
  ) : (
    <Row
      icon={CalendarPlus}
      title={`Count it as ${nameByDay(workout)}`}
      detail={planned}
      onPress={() => actions.count(session.id, id)}
    />
  );
}
