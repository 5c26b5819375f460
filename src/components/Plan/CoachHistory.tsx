import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { dayOf } from '../../../domain/calendar/days';
import { formatDayWithYear } from '../../../domain/calendar/format';
import { cyclesInOrder, isOpen } from '../../../domain/coach/plan/cycle';
import { useRecords } from '../../hooks/account/useRecords';
import { selectLatestAssessment } from '../../stores/assessmentHistory';
import { Row, RowGroup } from '../ui';
import { CycleStatePill } from './CycleStatePill';

/** The latest assessment, and the cycles that have ended. */
export function CoachHistory(): ReactNode {
  const { navigate } = useNavigation();
  const assessment = useRecords(selectLatestAssessment);
  const ended = useRecords(lists => lists.cycles).filter(
    cycle => !isOpen(cycle),
  );

  return (
    <>
      {assessment && (
        <RowGroup title="Your level">
          <Row
            title="Latest result"
            detail={`Level ${assessment.level} on ${formatDayWithYear(dayOf(assessment.takenAt))}`}
            onPress={() =>
              navigate('AssessmentResult', { assessmentId: assessment.id })
            }
          />
          <Row
            title="Take the tests again"
            onPress={() => navigate('Assessment')}
          />
        </RowGroup>
      )}
      {ended.length > 0 && (
        <RowGroup title="Past cycles">
          {cyclesInOrder(ended)
            .reverse()
            .map(cycle => (
              <Row
                key={cycle.id}
                title={cycle.goal}
                detail={`${cycle.weeks} weeks from ${formatDayWithYear(cycle.startDate)}`}
                trailing={<CycleStatePill state={cycle.state} />}
                onPress={() => navigate('PastCycle', { cycleId: cycle.id })}
              />
            ))}
        </RowGroup>
      )}
    </>
  );
}
