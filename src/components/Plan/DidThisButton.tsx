import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { formatWeekday } from '../../../domain/calendar/format';
import {
  detailsAsPlanned,
  sessionsFitting,
} from '../../../domain/coach/plan/counting';
import { sessionDay, sessionTime } from '../../../domain/logbook/localTime';
import { sportOf } from '../../../domain/logbook/session';
import { formatMinutes } from '../../../domain/units/format';
import { useServices } from '../../hooks/app/useServices';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { SESSION_ICONS } from '../Logbook/sessionIcons';
import { Button, MenuSheet, type MenuItem } from '../ui';
import type { WorkoutProps } from './workoutProps';

interface Props extends WorkoutProps {
  variant?: 'primary' | 'outline' | 'onNavy';
}

/** Marks a workout done with no timer: from a session in the logbook, or from a new one. */
export function DidThisButton({ plan, workout, variant }: Props): ReactNode {
  const { navigate } = useNavigation();
  const { now } = useServices();
  const actions = useCycleActions();
  const [isChoosing, setIsChoosing] = useState(false);

  const logged: MenuItem[] = sessionsFitting(plan, workout).map(session => ({
    title: `${sportOf(session)} on ${formatWeekday(sessionDay(session))}, ${sessionTime(session)}`,
    detail: formatMinutes(session.durationMin),
    icon: SESSION_ICONS[session.type],
    onPress: () => actions.count(session.id, workout.id),
  }));

  function logIt(): void {
    navigate('SessionForm', {
      workoutId: workout.id,
      prefill: detailsAsPlanned(workout, now()),
    });
  }

  return (
    <>
      <Button
        variant={variant}
        label="I did this"
        onPress={logged.length > 0 ? () => setIsChoosing(true) : logIt}
      />
      {isChoosing && (
        <MenuSheet
          title="Which session was it?"
          items={[
            ...logged,
            {
              title: 'One that is not logged yet',
              icon: CirclePlus,
              onPress: logIt,
            },
          ]}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
