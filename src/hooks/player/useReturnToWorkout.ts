import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { interruptedWorkoutId } from '../../stores/runs';
import { useAccount } from '../account/useAccount';

/** An app that was killed in mid-workout opens on that workout. */
export function useReturnToWorkout(): void {
  const account = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    const workoutId = interruptedWorkoutId(account);
    if (workoutId) {
      navigation.navigate('WorkoutPlayer', { workoutId });
    }
  }, [account, navigation]);
}
