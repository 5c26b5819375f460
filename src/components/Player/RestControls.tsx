import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeNext } from '../../../domain/coach/player/announce';
import {
  backOneSet,
  lengthenRest,
  pause,
  resume,
  shortenRest,
  skipStep,
} from '../../../domain/coach/player/controls';
import { colors, radius, space } from '../../theme';
import { Button, IconButton, Tappable, Text } from '../ui';
import type { ControlsProps } from './PlayerControls';

export function RestControls({
  run,
  onControl,
  onOptions,
}: ControlsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isPaused = run.pausedAt !== undefined;

  return (
    <View style={[styles.controls, { paddingBottom: bottom + space.sm }]}>
      <View style={styles.buttons}>
        <RestChange
          label="15 seconds less"
          face="−15 s"
          onPress={() => onControl(shortenRest)}
        />
        <View style={styles.skip}>
          <Button
            variant="accent"
            label="Skip rest"
            onPress={() => onControl(skipStep)}
          />
        </View>
        <RestChange
          label="15 seconds more"
          face="+15 s"
          onPress={() => onControl(lengthenRest)}
        />
      </View>
      <View style={styles.foot}>
        <Text color="onNavy" style={styles.next}>
          Next: {describeNext(run)}
        </Text>
        <IconButton
          variant="onNavy"
          icon={SkipBack}
          label="Back one set"
          onPress={() => onControl(backOneSet)}
        />
        <IconButton
          variant="onNavy"
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={() => onControl(isPaused ? resume : pause)}
        />
        <IconButton
          variant="onNavy"
          icon={Repeat2}
          label="Swap or skip this exercise"
          onPress={onOptions}
        />
      </View>
    </View>
  );
}

function RestChange({
  label,
  face,
  onPress,
}: {
  label: string;
  face: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable
      isRepeatable
      aria-label={label}
      onPress={onPress}
      style={styles.change}
    >
      <Text variant="title" color="white" maxFontSizeMultiplier={1.2}>
        {face}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  buttons: { flexDirection: 'row', gap: space.md },
  skip: { flex: 1.5 },
  change: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fillOnNavy,
    borderRadius: radius.control,
  },
  foot: { flexDirection: 'row', alignItems: 'center' },
  next: { flex: 1 },
});
