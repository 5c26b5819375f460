import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useMemo, useState, type ReactNode } from 'react';
import { formatDate } from '../../../domain/calendar/formatSpan';
import {
  describeResult,
  exerciseChart,
  exerciseHistories,
  type ExerciseHistory,
} from '../../../domain/logbook/exerciseHistory';
import { sessionDay } from '../../../domain/logbook/localTime';
import type { Session } from '../../../domain/logbook/session';
import { useRecords } from '../../hooks/account/useRecords';
import { useReader } from '../../hooks/logbook/useReader';
import { useUnits } from '../../hooks/profile/useUnits';
import { Chart } from '../Charts/Chart';
import { Button, Row, RowGroup, Sheet } from '../ui';

/** The best set of each main exercise. A row opens that exercise over time. */
export function ExerciseBests({
  sessions,
}: {
  sessions: readonly Session[];
}): ReactNode {
  const { units, today } = useReader();
  const workouts = useRecords(lists => lists.workouts);
  const histories = useMemo(
    () => exerciseHistories(sessions, workouts),
    [sessions, workouts],
  );
  const [opened, setOpened] = useState<ExerciseHistory>();

  return (
    histories.length > 0 && (
      <>
        <RowGroup title="Best sets">
          {histories.map(history => (
            <Row
              key={history.exerciseId}
              icon={Dumbbell}
              title={history.name}
              detail={`${describeResult(history.best.set, units)} · ${formatDate(sessionDay(history.best.session), today)}`}
              onPress={() => setOpened(history)}
            />
          ))}
        </RowGroup>
        {opened && (
          <ExerciseSheet
            history={opened}
            onClose={() => setOpened(undefined)}
          />
        )}
      </>
    )
  );
}

function ExerciseSheet({
  history,
  onClose,
}: {
  history: ExerciseHistory;
  onClose: () => void;
}): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  const [page, setPage] = useState(0);

  function openBest(): void {
    onClose();
    navigate('SessionDetail', { sessionId: history.best.session.id });
  }

  return (
    <Sheet
      title={history.name}
      onClose={onClose}
      isDraggable={false}
      footer={
        <Button
          variant="outline"
          label="Open the best session"
          onPress={openBest}
        />
      }
    >
      <Chart
        name="Best set of each session"
        shape="line"
        chart={exerciseChart(history, units, page)}
        page={page}
        onTurn={setPage}
      />
    </Sheet>
  );
}
