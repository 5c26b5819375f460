import type { ReactNode } from 'react';
import { inChunks } from '../../../domain/lists';
import { badgeProgress } from '../../../domain/logbook/badgeGoals';
import { BADGE_KEYS } from '../../../domain/logbook/badges';
import { useRecords } from '../../hooks/account/useRecords';
import { useToday } from '../../hooks/app/useToday';
import { usePlan } from '../../hooks/plan/usePlan';
import { useUnits } from '../../hooks/profile/useUnits';
import { selectLatestAssessment } from '../../stores/assessmentHistory';
import { Columns, ScrollBody, Text } from '../ui';
import { BadgeTile } from './BadgeTile';

const BADGES_IN_ROW = 2;

export function BadgeGrid(): ReactNode {
  const earnedCount = useRecords(lists => lists.badges.length);
  const progress = badgeProgress({
    sessions: useRecords(lists => lists.sessions),
    workouts: usePlan()?.workouts ?? [],
    assessment: useRecords(selectLatestAssessment),
    today: useToday(),
    units: useUnits(),
  });

  return (
    <ScrollBody>
      <Text role="heading" variant="overline" color="meta">
        {earnedCount} of {BADGE_KEYS.length} earned
      </Text>
      {inChunks(BADGE_KEYS, BADGES_IN_ROW).map(row => (
        <Columns key={row[0]}>
          {row.map(key => (
            <BadgeTile key={key} badge={key} progress={progress[key]} />
          ))}
        </Columns>
      ))}
    </ScrollBody>
  );
}
