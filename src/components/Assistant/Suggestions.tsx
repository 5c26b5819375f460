import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { openingSuggestions } from '../../../domain/assistant/suggestions';
import { maxBy } from '../../../domain/lists';
import { useRecords } from '../../hooks/account/useRecords';
import { usePlan } from '../../hooks/plan/usePlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { selectLatestAssessment } from '../../stores/assessmentHistory';
import { EmptyState, Row, RowGroup, ScrollBody } from '../ui';

interface Props {
  /** Absent while nothing can be sent. */
  onAsk?: (question: string) => void;
}

/** What a conversation shows before its first message. */
export function Suggestions({ onAsk }: Props): ReactNode {
  const plan = usePlan();
  const lastWorkout = maxBy(plan?.workouts ?? [], one => one.finishedAt ?? 0);
  const questions = openingSuggestions({
    goal: useProfile()?.goal,
    assessment: useRecords(selectLatestAssessment),
    cycle: plan?.cycle,
    nextWorkoutTitle: plan?.next?.title,
    lastEffort: lastWorkout?.rpe,
  });

  return (
    <ScrollBody>
      <EmptyState
        icon={Sparkles}
        title="What’s on your mind?"
        hint="Ask about a workout, recovery or your next big day. Your plan changes only if you say so."
      />
      {onAsk && (
        <RowGroup title="You could ask">
          {questions.map(question => (
            <Row
              key={question}
              title={question}
              onPress={() => onAsk(question)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollBody>
  );
}
