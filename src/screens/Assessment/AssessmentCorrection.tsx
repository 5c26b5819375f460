import { yupResolver } from '@hookform/resolvers/yup';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  BATTERIES,
  resultsSchema,
  TESTS,
} from '../../../domain/coach/assessment/fitnessTests';
import { enteredResults } from '../../../domain/coach/assessment/history';
import type { TestResults } from '../../../domain/coach/assessment/scoring';
import { changedValues } from '../../../domain/records/revise';
import {
  Button,
  Card,
  FormBody,
  NumberField,
  Screen,
  Text,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import type { ScreenProps } from '../../routes';
import {
  selectAssessments,
  selectLatestAssessment,
} from '../../stores/assessmentHistory';
import {
  correctLatestAssessment,
  deleteLatestAssessment,
  selectCycleOnLatest,
} from '../../stores/assessments';
import type { RecordLists } from '../../stores/records';

/** Corrects or deletes the latest assessment. */
export function AssessmentCorrection({
  navigation,
}: ScreenProps<'AssessmentCorrection'>): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const { confirm } = useServices();
  const latest = useRecords(selectLatestAssessment);
  const effectOfDeleting = useRecords(selectEffectOfDeleting);
  const [opened] = useState(() => (latest ? enteredResults(latest) : {}));
  const { control, handleSubmit, formState } = useForm<TestResults>({
    resolver: yupResolver(resultsSchema),
    defaultValues: opened,
  });
  const markSaved = useDiscardGuard(
    Object.keys(formState.dirtyFields).length > 0,
  );

  function save(results: TestResults): void {
    correctLatestAssessment(account, changedValues(opened, results));
    markSaved();
    feedback.succeeded('Assessment corrected');
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this assessment?',
      message: effectOfDeleting,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isSure) {
      markSaved();
      navigation.popTo('Tabs');
      deleteLatestAssessment(account);
      feedback.succeeded('Assessment deleted');
    }
  }

  return (
    <Screen>
      <TopBar title="Correct results" exit="close" />
      <FormBody footer={<Button label="Save" onPress={handleSubmit(save)} />}>
        <Text color="secondary">
          Your scores follow what you change, and so does a cycle that was built
          on them. Empty a field to leave that test out.
        </Text>
        <Card>
          {BATTERIES.full.tests.map(test => (
            <NumberField
              key={test}
              control={control}
              name={test}
              label={TESTS[test].resultLabel}
              measure={TESTS[test].measure}
              isOptional
            />
          ))}
        </Card>
        <Button
          variant="outline"
          icon={Trash}
          label="Delete this assessment"
          onPress={remove}
        />
      </FormBody>
    </Screen>
  );
}

function selectEffectOfDeleting(lists: RecordLists): string {
  if (!selectCycleOnLatest(lists)) {
    return 'Its results and scores are removed for good.';
  }
  return selectAssessments(lists).length > 1
    ? 'Your cycle will take its doses from the assessment before it.'
    : 'Your cycle was built on it, and ends with it. The workouts that you did stay in your history.';
}
