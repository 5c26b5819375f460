import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import {
  StrongestAndWeakest,
  WhatChanged,
} from '../../components/Assessment/AxisRows';
import { LevelCard } from '../../components/Assessment/LevelCard';
import { ScoresCard } from '../../components/Assessment/ScoresCard';
import { CycleBasis } from '../../components/Plan/CycleBasis';
import {
  Button,
  EmptyState,
  Footer,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { useRecords } from '../../hooks/account/useRecords';
import { useBuildCycle } from '../../hooks/plan/useBuildCycle';
import type { ScreenProps } from '../../routes';
import { selectAssessments } from '../../stores/assessmentHistory';
import { selectCycleOnLatest } from '../../stores/assessments';

export function AssessmentResult({
  navigation,
  route,
}: ScreenProps<'AssessmentResult'>): ReactNode {
  const buildCycle = useBuildCycle();
  const isInUse = useRecords(selectCycleOnLatest) !== undefined;
  const hasHadCycle = useRecords(lists => lists.cycles.length > 0);
  const history = useRecords(selectAssessments);
  const index = history.findIndex(({ id }) => id === route.params.assessmentId);
  const assessment = history[index];
  const previous = history[index - 1];
  const topBar = (
    <TopBar
      title="Your result"
      exit="close"
      onExit={() => navigation.popTo('Tabs')}
    />
  );

  if (!assessment) {
    return (
      <Screen>
        {topBar}
        <EmptyState
          icon={ClipboardX}
          title="This assessment was deleted"
          hint="You can take the tests again from Plan."
        />
      </Screen>
    );
  }
  const isLatest = index === history.length - 1;
  const offersCycle = isLatest && !isInUse;

  return (
    <Screen>
      {topBar}
      <ScrollBody>
        <LevelCard assessment={assessment} previous={previous} />
        <ScoresCard assessment={assessment} previous={previous} />
        <StrongestAndWeakest assessment={assessment} />
        {previous && (
          <WhatChanged assessment={assessment} previous={previous} />
        )}
        {offersCycle && <CycleBasis />}
        {isLatest && (
          <Button
            variant="quiet"
            icon={Pencil}
            label="Correct or delete"
            onPress={() => navigation.navigate('AssessmentCorrection')}
          />
        )}
      </ScrollBody>
      {offersCycle && (
        <Footer>
          <Button
            label={hasHadCycle ? 'Build my next cycle' : 'Build my cycle'}
            onPress={buildCycle}
          />
        </Footer>
      )}
    </Screen>
  );
}
