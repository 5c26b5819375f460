import type { ReactNode } from 'react';
import { sortBy } from '../../../domain/lists';
import {
  StrongestAndWeakest,
  WhatChanged,
} from '../../components/Assessment/AxisRows';
import { LevelCard } from '../../components/Assessment/LevelCard';
import { ScoresCard } from '../../components/Assessment/ScoresCard';
import {
  Button,
  Footer,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { useRecords } from '../../hooks/account/useRecords';
import { useBuildCycle } from '../../hooks/plan/useBuildCycle';
import type { ScreenProps } from '../../routes';
import { selectOpenCycle } from '../../stores/plan';

export function AssessmentResult({
  navigation,
  route,
}: ScreenProps<'AssessmentResult'>): ReactNode {
  const buildCycle = useBuildCycle();
  const openCycle = useRecords(selectOpenCycle);
  const hasHadCycle = useRecords(lists => lists.cycles.length > 0);
  const newestFirst = sortBy(
    useRecords(lists => lists.assessments),
    ({ takenAt }) => -takenAt,
  );
  const index = newestFirst.findIndex(
    ({ id }) => id === route.params.assessmentId,
  );
  const assessment = newestFirst[index];
  const previous = newestFirst[index + 1];
  if (!assessment) {
    return null;
  }
  const isInUse =
    openCycle !== undefined && openCycle.createdAt >= assessment.takenAt;

  return (
    <Screen>
      <TopBar
        title="Your result"
        exit="close"
        onExit={() => navigation.popTo('Tabs')}
      />
      <ScrollBody>
        <LevelCard assessment={assessment} previous={previous} />
        <ScoresCard assessment={assessment} previous={previous} />
        <StrongestAndWeakest assessment={assessment} />
        {previous && (
          <WhatChanged assessment={assessment} previous={previous} />
        )}
      </ScrollBody>
      {index === 0 && !isInUse && (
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
