import Feather from 'lucide-react-native/icons/feather';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { formatDay } from '../../../domain/calendar/format';
import { effectOfRating } from '../../../domain/coach/plan/adaptation';
import { countedSession } from '../../../domain/coach/plan/counting';
import { isOpen } from '../../../domain/coach/plan/cycle';
import { EASINGS } from '../../../domain/coach/plan/easing';
import { sportOf } from '../../../domain/logbook/session';
import { formatMinutes } from '../../../domain/units/format';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { Button, Notice } from '../ui';
import { CHANGE_ICONS, ChangeNotice } from './ChangeNotice';
import { EasedNotice } from './EasedNotice';
import type { WorkoutProps } from './workoutProps';

/** Before a workout, why it is lighter. After it, what it did to the plan. */
export function WorkoutEffect(props: WorkoutProps): ReactNode {
  const { state } = props.workout;
  if (state === 'skipped') {
    return null;
  }
  return state === 'done' ? (
    <AfterWorkout {...props} />
  ) : (
    <BeforeWorkout {...props} />
  );
}

function BeforeWorkout({ plan, workout }: WorkoutProps): ReactNode {
  return (
    <>
      <EasedNotice plan={plan} workout={workout} />
      {workout.easings
        .flatMap(easing => EASINGS[easing].note ?? [])
        .map(note => (
          <Notice key={note} tone="blue" icon={Feather} message={note} />
        ))}
    </>
  );
}

function AfterWorkout({ plan, workout }: WorkoutProps): ReactNode {
  const actions = useCycleActions();
  const counted = countedSession(plan, workout);
  const { change, whyNone } = effectOfRating(plan, workout);

  return (
    <>
      {counted && (
        <Notice
          tone="blue"
          icon={CalendarCheck}
          title={`Counted from your ${sportOf(counted).toLowerCase()}`}
          message={`You logged ${formatMinutes(counted.durationMin)} on ${formatDay(workout.date)}.`}
        >
          {isOpen(plan.cycle) && (
            <Button
              variant="outline"
              label="Don’t count it"
              onPress={() => actions.uncount(counted.id)}
            />
          )}
        </Notice>
      )}
      {change && <ChangeNotice change={change} />}
      {whyNone && (
        <Notice
          tone="blue"
          icon={CHANGE_ICONS.effort}
          title="The intensity stays as it is"
          message={whyNone}
        />
      )}
    </>
  );
}
