import MapPinned from 'lucide-react-native/icons/map-pinned';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { ascentWithoutHills } from '../../../domain/coach/road/describe';
import { terrainsOf } from '../../../domain/coach/workouts/terrain';
import { useUnits } from '../../hooks/profile/useUnits';
import { Row, RowGroup } from '../ui';
import { MoveSheet } from './MoveSheet';
import type { WorkoutProps } from './workoutProps';

/** Where and when to do a planned workout. */
export function WorkoutPlanRows({ plan, workout }: WorkoutProps): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  const [isMoving, setIsMoving] = useState(false);
  if (workout.state !== 'planned' || plan.cycle.state !== 'active') {
    return null;
  }
  const ascentM = workout.longDay?.ascentM ?? 0;

  return (
    <>
      <RowGroup>
        {terrainsOf(workout).length > 0 && (
          <Row
            icon={MapPinned}
            title="Where to go"
            detail="Nearby places that suit this workout"
            onPress={() => navigate('WhereToGo', { workoutId: workout.id })}
          />
        )}
        {ascentM > 0 && (
          <Row
            icon={TrendingUp}
            title="No hills near you?"
            detail={ascentWithoutHills(ascentM, units)}
          />
        )}
        <Row
          icon={CalendarClock}
          title="Move to another day"
          onPress={() => setIsMoving(true)}
        />
      </RowGroup>
      {isMoving && (
        <MoveSheet
          plan={plan}
          workout={workout}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
