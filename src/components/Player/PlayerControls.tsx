import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeNext } from '../../../domain/coach/player/announce';
import {
  backOneSet,
  endSetEarly,
  pause,
  resume,
  skipStep,
  type Control,
} from '../../../domain/coach/player/controls';
import {
  currentStep,
  endStep,
  stepLengthMs,
  type Run,
} from '../../../domain/coach/player/run';
import { colors, radius, space } from '../../theme';
import { Text } from '../ui';
import { RoundButton } from './RoundButton';

interface Props {
  run: Run;
  onControl: (control: Control) => void;
}

export interface ControlsProps extends Props {
  onOptions: () => void;
}

export function PlayerControls({
  run,
  onControl,
  onOptions,
}: ControlsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isTimedSet =
    run.exercises[run.exercise]?.part === 'main' &&
    currentStep(run)?.kind !== 'ready' &&
    stepLengthMs(run) !== undefined;

  return (
    <View style={[styles.controls, { paddingBottom: bottom + space.sm }]}>
      <View style={styles.buttons}>
        <RoundButton
          label="Back one set"
          face={SkipBack}
          onPress={() => onControl(backOneSet)}
        />
        <MainButton run={run} onControl={onControl} />
        {isTimedSet ? (
          <RoundButton
            label="End set"
            face="End"
            onPress={() => onControl(endSetEarly)}
          />
        ) : (
          <RoundButton
            label="Skip"
            face={SkipForward}
            onPress={() => onControl(skipStep)}
          />
        )}
      </View>
      <View style={styles.foot}>
        <View accessible style={styles.next}>
          <Text variant="caption" color="onNavy">
            Next
          </Text>
          <Text variant="title" color="white">
            {describeNext(run)}
          </Text>
        </View>
        <RoundButton
          label="Swap or skip this exercise"
          face={Repeat2}
          onPress={onOptions}
        />
      </View>
    </View>
  );
}

function MainButton({ run, onControl }: Props): ReactNode {
  if (stepLengthMs(run) === undefined) {
    return (
      <RoundButton
        isMain
        label="Set done"
        face={Check}
        onPress={() => onControl(endStep)}
      />
    );
  }
  return run.pausedAt === undefined ? (
    <RoundButton
      isMain
      label="Pause"
      face={Pause}
      onPress={() => onControl(pause)}
    />
  ) : (
    <RoundButton
      isMain
      label="Resume"
      face={Play}
      onPress={() => onControl(resume)}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
  },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  next: {
    flex: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    backgroundColor: colors.fillOnNavy,
    borderRadius: radius.card,
  },
});
