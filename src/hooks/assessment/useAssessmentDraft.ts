import {
  isCurrent,
  type AssessmentDraft,
} from '../../../domain/coach/assessment/draft';
import { useAccount } from '../account/useAccount';
import { useStoredValue } from '../app/useStoredValue';
import { useToday } from '../app/useToday';

export function useAssessmentDraft(): [
  AssessmentDraft | undefined,
  (draft: AssessmentDraft | undefined) => void,
] {
  const today = useToday();
  const [draft, setDraft] = useStoredValue(
    useAccount().storage,
    'assessment/draft',
  );
  return [draft && isCurrent(draft, today) ? draft : undefined, setDraft];
}
