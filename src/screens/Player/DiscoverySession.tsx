import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import type { Outcome } from '../../../domain/coach/player/outcome';
import { startRun, type Run } from '../../../domain/coach/player/run';
import { estimateMinutes } from '../../../domain/coach/player/steps';
import { AIMS } from '../../../domain/coach/workouts/aim';
import { DISCOVERY_EXERCISES } from '../../../domain/coach/workouts/discoverySession';
import { utcOffsetAt } from '../../../domain/logbook/localTime';
import { ExerciseList } from '../../components/Plan/ExerciseList';
import { JoinInvitation } from '../../components/Player/JoinInvitation';
import { Player } from '../../components/Player/Player';
import {
  Button,
  Footer,
  Headline,
  Notice,
  RidgeCard,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { useRuntime } from '../../hooks/app/useRuntime';
import { holdDiscoverySession } from '../../stores/discovery';

export function DiscoverySession(): ReactNode {
  const { services, phoneStorage } = useRuntime();
  const [run, setRun] = useState<Run>();
  const [isFinished, setIsFinished] = useState(false);

  function finish({ startedAt, durationMin }: Outcome, rpe: number): void {
    holdDiscoverySession(
      phoneStorage,
      {
        id: services.newId(),
        type: 'discovery',
        startedAt,
        utcOffsetMin: utcOffsetAt(startedAt),
        durationMin,
        rpe,
        notes: '',
        photoIds: [],
      },
      services.now(),
    );
    setIsFinished(true);
  }

  if (isFinished) {
    return <JoinInvitation />;
  }
  if (run) {
    return (
      <Player aim={AIMS.light} run={run} onChange={setRun} onFinish={finish} />
    );
  }
  return (
    <Screen>
      <TopBar title="Discovery session" exit="back" />
      <ScrollBody>
        <RidgeCard>
          <Headline
            overline="No account needed"
            title="A first taste"
            detail={`${estimateMinutes(DISCOVERY_EXERCISES)} min · ${DISCOVERY_EXERCISES.length} exercises · No equipment`}
          />
        </RidgeCard>
        <Notice
          tone="blue"
          icon={Info}
          message="Go at your own pace, and stop if anything hurts."
        />
        <ExerciseList exercises={DISCOVERY_EXERCISES} />
      </ScrollBody>
      <Footer>
        <Button
          icon={Play}
          label="Begin"
          onPress={() => setRun(startRun(DISCOVERY_EXERCISES, services.now()))}
        />
      </Footer>
    </Screen>
  );
}
