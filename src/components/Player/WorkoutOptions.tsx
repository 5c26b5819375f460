import Bandage from 'lucide-react-native/icons/bandage';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import type { ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { TIME_LIMITS_MIN } from '../../../domain/coach/workouts/shorten';
import { useRecords } from '../../hooks/account/useRecords';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { selectGoEasyOn } from '../../stores/exercisePreferences';
import { GoEasySheet } from '../Profile/GoEasySheet';
import { Chip, ChipGroup, MenuSheet, type MenuItem } from '../ui';

/** Fits a planned workout to the member's time, and to what hurts. */
export function WorkoutOptions({
  workout,
}: {
  workout: ScheduledWorkout;
}): ReactNode {
  const actions = useCycleActions();
  const areas = useRecords(selectGoEasyOn);
  const [sheet, setSheet] = useState<'time' | 'goEasy'>();
  const close = (): void => setSheet(undefined);
  const chosenMin = workout.choices?.limitMin;

  function limitTo(limitMin: number | undefined): MenuItem {
    return {
      title: limitMin ? `I have ${limitMin} minutes` : 'The whole workout',
      icon: limitMin ? Timer : Undo2,
      onPress: () => actions.choose(workout, { limitMin }),
    };
  }

  const limits = chosenMin
    ? [...TIME_LIMITS_MIN, undefined]
    : TIME_LIMITS_MIN.filter(
        limit => !workout.longDay && limit < workout.minutes,
      );

  return (
    <>
      <ChipGroup>
        {limits.length > 0 && (
          <Chip
            role="button"
            icon={Timer}
            label={chosenMin ? `Fitted into ${chosenMin} min` : 'Less time'}
            onPress={() => setSheet('time')}
          />
        )}
        <Chip
          role="button"
          icon={Bandage}
          label={
            areas.length > 0 ? `Easy on ${areas.join(', ')}` : 'Go easy on…'
          }
          onPress={() => setSheet('goEasy')}
        />
      </ChipGroup>
      {sheet === 'time' && (
        <MenuSheet
          title="How long do you have?"
          items={limits.map(limitTo)}
          onClose={close}
        />
      )}
      {sheet === 'goEasy' && <GoEasySheet onClose={close} />}
    </>
  );
}
