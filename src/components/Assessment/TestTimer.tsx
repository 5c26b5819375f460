import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Instant } from '../../../domain/calendar/days';
import type { Timing } from '../../../domain/coach/assessment/fitnessTests';
import {
  readTestClock,
  testAlerts,
} from '../../../domain/coach/assessment/testClock';
import { formatClock } from '../../../domain/units/format';
import { useClock } from '../../hooks/app/useClock';
import { useCountdownCue, useCue } from '../../hooks/player/useCues';
import { useTimerWatch } from '../../hooks/player/useTimerWatch';
import { Button, RidgeCard, Text } from '../ui';

const BEAT_WORDS = ['Up', 'Up', 'Down', 'Down'];

interface Props {
  timing: Timing;
  startedAt: Instant;
  /** A stopwatch gives its time. */
  onStop: (seconds?: number) => void;
}

export function TestTimer({ timing, startedAt, onStop }: Props): ReactNode {
  const { state, label, seconds, beat } = readTestClock(
    timing,
    useClock(true) - startedAt,
  );
  const hasBeat = beat !== undefined;

  useTimerWatch(() => testAlerts(timing, startedAt));
  useCue(state === 'over' ? 'done' : 'go', label);
  useCue(hasBeat ? 'tick' : undefined, beat ?? 0);
  useCountdownCue(state === 'countdown' && !hasBeat ? seconds : 0);

  return (
    <RidgeCard>
      <View accessible role="timer">
        <Text variant="overline" color="orangeOnNavy" align="center">
          {label}
        </Text>
        <Text variant="timer" color="white" align="center">
          {formatClock(seconds)}
        </Text>
        {hasBeat && (
          <Text variant="header" color="onNavy" align="center">
            {BEAT_WORDS[beat % BEAT_WORDS.length]}
          </Text>
        )}
      </View>
      <Button
        variant="accent"
        icon={state === 'over' ? undefined : Square}
        label={state === 'over' ? 'Enter my result' : 'Stop'}
        onPress={() => onStop(state === 'stopwatch' ? seconds : undefined)}
      />
    </RidgeCard>
  );
}
