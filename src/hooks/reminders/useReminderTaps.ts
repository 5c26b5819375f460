import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { REASSESSMENT_ID, workoutIdIn } from '../../notifications/reminders';
import { useServices } from '../app/useServices';

/** Opens the screen that a tapped reminder is about. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.onOpened(id => {
        const workoutId = workoutIdIn(id);
        if (workoutId) {
          navigation.navigate('WorkoutPlayer', { workoutId });
        } else if (id === REASSESSMENT_ID) {
          navigation.navigate('Assessment');
        }
      }),
    [navigation, notifications],
  );
}
