import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import MapPin from 'lucide-react-native/icons/map-pin';
import { isLoggedAfterwards } from '../../../domain/coach/workouts/longDay';
import { space } from '../../theme';
import { DidThisButton } from '../Plan/DidThisButton';
import { WorkoutHeadline } from '../Plan/WorkoutHeadline';
import type { WorkoutProps } from '../Plan/workoutProps';
import { Button, RidgeCard, Tappable } from '../ui';

export function WorkoutCard({ plan, workout }: WorkoutProps): ReactNode {
  const { navigate } = useNavigation();
  const params = { workoutId: workout.id };
  const open = (): void => navigate('WorkoutPlayer', params);
  const isDue = workout.date <= plan.today;

  if (isDue && isLoggedAfterwards(workout)) {
    return (
      <RidgeCard>
        <Tappable accessibilityHint="Opens the workout" onPress={open}>
          <WorkoutHeadline plan={plan} workout={workout} />
        </Tappable>
        <View style={styles.actions}>
          <View style={styles.action}>
            <Button
              variant="accent"
              icon={MapPin}
              label="Where to go"
              onPress={() => navigate('WhereToGo', params)}
            />
          </View>
          <View style={styles.action}>
            <DidThisButton variant="onNavy" plan={plan} workout={workout} />
          </View>
        </View>
      </RidgeCard>
    );
  }
  return (
    <RidgeCard>
      <WorkoutHeadline plan={plan} workout={workout} />
      {isDue ? (
        <Button
          variant="accent"
          icon={Play}
          label="Start workout"
          onPress={open}
        />
      ) : (
        <Button variant="onNavy" label="See the workout" onPress={open} />
      )}
    </RidgeCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  action: { flexGrow: 1 },
});
