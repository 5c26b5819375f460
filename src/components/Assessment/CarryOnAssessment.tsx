import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { resultsToSave } from '../../../domain/coach/assessment/draft';
import { BATTERIES } from '../../../domain/coach/assessment/fitnessTests';
import { useAssessmentDraft } from '../../hooks/assessment/useAssessmentDraft';
import { Row, RowGroup } from '../ui';

/** Leads back to an assessment that was closed with results in it. */
export function CarryOnAssessment(): ReactNode {
  const { navigate } = useNavigation();
  const [draft] = useAssessmentDraft();
  const kept = draft ? Object.keys(resultsToSave(draft)).length : 0;
  if (!draft || kept === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon={ClipboardList}
        title="Carry on with your assessment"
        detail={`${kept} of ${BATTERIES[draft.battery].tests.length} tests done`}
        onPress={() => navigate('Assessment')}
      />
    </RowGroup>
  );
}
