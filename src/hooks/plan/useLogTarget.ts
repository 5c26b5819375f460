import { useNavigation } from '@react-navigation/native';
import { targetAsSession } from '../../../domain/coach/objective/bigDay';
import type { Goal } from '../../../domain/coach/objective/goal';
import { selectLatestAssessment } from '../../stores/assessmentHistory';
import { useRecords } from '../account/useRecords';
import { useServices } from '../app/useServices';

/** Opens Log session, filled in from a goal's objective. */
export function useLogTarget(goal: Goal): () => void {
  const { navigate } = useNavigation();
  const { now } = useServices();
  const results = useRecords(selectLatestAssessment)?.results ?? {};
  return () =>
    navigate('SessionForm', { prefill: targetAsSession(goal, results, now()) });
}
