import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Units } from '../../../domain/units/quantities';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useUnits } from '../../hooks/profile/useUnits';
import { updateProfile } from '../../stores/profile';
import { space } from '../../theme';
import { Segmented } from '../ui';

const CHOICES: { value: Units; label: string }[] = [
  { value: 'metric', label: 'Metric (km, kg)' },
  { value: 'imperial', label: 'Imperial (mi, lb)' },
];

export function UnitsRow(): ReactNode {
  const account = useAccount();
  const current = useUnits();
  const feedback = useFeedback();

  function choose(units: Units): void {
    updateProfile(account, { units });
    feedback.succeeded(`Showing ${units} units`);
  }

  return (
    <View style={styles.row}>
      <Segmented options={CHOICES} value={current} onChange={choose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
});
