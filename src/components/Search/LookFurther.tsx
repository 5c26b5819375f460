import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../../domain/map/format';
import { formatDistance } from '../../../domain/places/geometry';
import { useUnits } from '../../hooks/profile/useUnits';
import type { Reach } from '../../hooks/search/usePlaceSearch';
import { space } from '../../theme';
import { Button, Text } from '../ui';

interface Props {
  reach: Reach;
  isLooking: boolean;
  onPress: () => void;
}

export function LookFurther({ reach, isLooking, onPress }: Props): ReactNode {
  const distance = formatDistance(reach.km, useUnits());

  return (
    <View style={styles.end}>
      <Text variant="meta" color="meta" align="center">
        {isLooking
          ? 'Looking for the nearest matches…'
          : `Every match within ${distance} of ${nameOf(reach.origin)} is listed.`}
      </Text>
      <Button
        label="Look further"
        variant="outline"
        isBusy={isLooking}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { gap: space.sm, paddingVertical: space.md },
});
