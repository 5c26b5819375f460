import type { ReactNode } from 'react';
import {
  confirmUnseen,
  withdrawUnseen,
} from '../../../domain/coach/player/controls';
import {
  correctLastSet,
  type LastSet,
} from '../../../domain/coach/player/corrections';
import type { Run } from '../../../domain/coach/player/run';
import {
  isRunning,
  isSteady,
  isWalking,
  type ExerciseId,
} from '../../../domain/coach/workouts/library';
import { useServices } from '../../hooks/app/useServices';
import {
  Button,
  Footer,
  Headline,
  RidgeCard,
  Screen,
  ScrollBody,
  TopBar,
} from '../ui';
import { SetCard } from './SetCard';

interface Props {
  run: Run;
  lastSet: LastSet;
  onChange: (run: Run) => void;
}

/** Asks about a run or a walk whose timer ran out while the app was closed. */
export function UnseenWork({ run, lastSet, onChange }: Props): ReactNode {
  const { now } = useServices();
  const { exerciseId, name } = lastSet.exercise;

  return (
    <Screen>
      <TopBar title="Workout" exit="close" />
      <ScrollBody>
        <RidgeCard>
          <Headline
            overline={name}
            title={questionAbout(exerciseId)}
            detail="Its timer ran out while the app was closed. It counts only if you say so."
          />
          {lastSet.exercise.part === 'main' && isSteady(exerciseId) && (
            <SetCard
              title="If so, for how long?"
              lastSet={lastSet}
              onCorrect={correction =>
                onChange(correctLastSet(run, correction))
              }
            />
          )}
        </RidgeCard>
      </ScrollBody>
      <Footer>
        <Button
          label="Yes, count it"
          onPress={() => onChange(confirmUnseen(run, now()))}
        />
        <Button
          variant="outline"
          label="No, I didn’t"
          onPress={() => onChange(withdrawUnseen(run, now()))}
        />
      </Footer>
    </Screen>
  );
}

function questionAbout(id: ExerciseId): string {
  if (isRunning(id)) {
    return 'Did you run?';
  }
  return isWalking(id) ? 'Did you walk?' : 'Did you do it?';
}
